{% extends "base.html" %}
{% block title %}{{ form.info.get("title", "") }}{% endblock %}
{% block content %}
<section>
  <h1>{{ form.info.get("title", "") }}</h1>
  <p>Your response has been recorded.</p>
  <a href="viewform?usp=form_confirm">Submit another response</a>
</section>
{% endblock %}
