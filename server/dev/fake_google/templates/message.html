{% extends "base.html" %}
{% block title %}{{ title }}{% endblock %}
{% block content %}<section><h1>{{ title }}</h1></section>{% endblock %}
