{% extends "base.html" %}
{% block title %}{{ form.info.title }}{% endblock %}
{% block content %}
<section><h1>{{ form.info.title }}</h1><p>{{ form.info.description }}</p></section>
<form method="post" action="formResponse">
  {% for item in form.get("items", []) if item.questionItem %}
  {% set question = item.questionItem.question %}
  <fieldset>
    <legend>{{ item.get("title", "") }}</legend>
    {% for option in question.get("choiceQuestion", {}).options %}
    <label><input type="radio" name="{{ get_entry_name(question) }}" value="{{ option.value }}"> {{ option.value }}</label>
    {% else %}
    <input aria-label="{{ item.get('title', '') }}" name="{{ get_entry_name(question) }}">
    {% endfor %}
  </fieldset>
  {% endfor %}
  <button>Submit</button>
</form>
{% endblock %}
