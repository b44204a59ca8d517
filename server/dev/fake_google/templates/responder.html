{% extends "base.html" %}

{% macro render_input(name, label, attributes={}) %}
<input name="{{ name }}" aria-label="{{ label }}" value="{{ fields.get(name, [''])[0] }}"{{ attributes | xmlattr }}>
{% endmacro %}

{% macro render_option(entry, value, label) %}
<label><input type="{{ 'checkbox' if entry.is_multiple else 'radio' }}" name="{{ entry.name }}" value="{{ value }}"{{ " checked" if value in fields.get(entry.name, []) }}> {{ label }}</label>
{% endmacro %}

{% macro render_entry(item, entry) %}
{% if entry.components %}
  {% for component in entry.components %}
  {{ render_input(entry.name ~ "_" ~ component, entry.label ~ " " ~ component, {"placeholder": component, "inputmode": "numeric", "size": 5}) }}
  {% endfor %}
{% elif item.type.name == "DROP_DOWN" %}
  <select name="{{ entry.name }}" aria-label="{{ entry.label }}">
    <option value="">Choose</option>
    {% for value in entry.options %}<option value="{{ value }}"{{ " selected" if value in fields.get(entry.name, []) }}>{{ value }}</option>{% endfor %}
  </select>
{% elif entry.options or entry.has_other_option %}
  {% for value in entry.options %}{{ render_option(entry, value, value) }}{% endfor %}
  {% if entry.has_other_option %}
  {{ render_option(entry, "__other_option__", "Other") }}
  {{ render_input(entry.name ~ ".other_option_response", "Other response") }}
  {% endif %}
{% elif item.type.name == "PARAGRAPH" %}
  <textarea name="{{ entry.name }}" aria-label="{{ entry.label }}" placeholder="Your answer">{{ fields.get(entry.name, [""])[0] }}</textarea>
{% elif item.type.name == "UPLOAD" %}
  <p>Sign in to upload a file.</p>
{% else %}
  {{ render_input(entry.name, entry.label, {"placeholder": "Your answer"}) }}
{% endif %}
{% endmacro %}

{% block title %}{{ form.info.get("title", "") }}{% endblock %}
{% block content %}
<style>
  legend + * { clear: both; }
  img { max-width: 100%; }
  textarea, input:not([type], [size]) { box-sizing: border-box; width: 100%; padding: 6px 0; border: 0; border-bottom: 1px solid #dadce0; }
  [role="alert"], .required::after { color: #d93025; }
  .required::after { content: " *" / ""; }
</style>
<section><h1>{{ form.info.get("title", "") }}</h1>{% if form.info.description %}<p>{{ form.info.description }}</p>{% endif %}</section>
{% if error_message %}<section role="alert">{{ error_message }}</section>{% endif %}
<form method="post" action="formResponse">
  <input type="hidden" name="pageHistory" value="{{ page_history | join(',') }}">
  {% for name, values in hidden_fields.items() %}{% for value in values %}
  <input type="hidden" name="{{ name }}" value="{{ value }}">
  {% endfor %}{% endfor %}
  {% if asks_email %}
  <fieldset><legend class="required">Email</legend>{{ render_input("emailAddress", "Email") }}</fieldset>
  {% endif %}
  {% for item in form.pages[page_history[-1]].items %}
  <fieldset>
    <legend class="{{ 'required' if item.entries | selectattr('is_required') | list }}">{{ item.source.get("title", "") }}</legend>
    {% if item.source.description %}<p>{{ item.source.description }}</p>{% endif %}
    {% for body in item.source.values() if body is mapping and body.image %}
    <p><img src="{{ body.image.contentUri }}" alt="{{ body.image.altText }}"></p>
    {% endfor %}
    {% for entry in item.entries %}
    {% if item.type.name == "GRID" %}
    <fieldset><legend>{{ entry.label }}</legend>{{ render_entry(item, entry) }}</fieldset>
    {% else %}{{ render_entry(item, entry) }}{% endif %}
    {% endfor %}
  </fieldset>
  {% endfor %}
  {% if has_next_page %}<button name="continue" value="1">Next</button>{% else %}<button>Submit</button>{% endif %}
</form>
<script>var FB_PUBLIC_LOAD_DATA_ = {{ page_data | tojson }};</script>
{% endblock %}
