{% extends "base.html" %}
{% block title %}{{ form.info.documentTitle }}{% endblock %}
{% block content %}
<section>
  <h1>{{ form.info.title }}</h1>
  <p>{{ form.info.description }}</p>
  <p>{{ response_count }} responses</p>
</section>
{% for item in form.get("items", []) %}
<section aria-label="{{ item.get('title', '') }}">
  <h2>{{ item.get("title", "") }}</h2>
  <p>{{ item.description }}</p>
  {% for question in list_item_questions(item) %}
  {% if question.rowQuestion %}<p>{{ question.rowQuestion.title }}</p>{% endif %}
  {% if question.choiceQuestion %}
  <ul>
    {% for option in question.choiceQuestion.options %}
    <li>{{ option.value or "Other" }}{{ " (correct)" if option.value in list_correct_answers(question) }}</li>
    {% endfor %}
  </ul>
  {% endif %}
  {% if question.textQuestion is defined %}<p>{{ "Paragraph" if question.textQuestion.paragraph else "Short answer" }}</p>{% endif %}
  {% if question.grading %}<p>{{ question.grading.pointValue or 0 }} points</p>{% endif %}
  {% if question.required %}<p>Required</p>{% endif %}
  {% endfor %}
</section>
{% endfor %}
{% endblock %}
