{% extends "base.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
<section><h1>Sign in to Formfern</h1></section>
<form method="post">
  <fieldset>
    <legend>Choose an account</legend>
    {% for account in accounts %}
    <label>
      <input type="radio" name="email" value="{{ account.email }}" {{ "checked" if loop.first or account.email == login_hint }}>
      {{ account.name }} ({{ account.email }})
    </label>
    {% endfor %}
  </fieldset>
  <fieldset>
    <legend>Select what Formfern can access</legend>
    {% for scope, label in scope_labels.items() %}
    <label><input type="checkbox" name="scope" value="{{ scope }}" checked> {{ label }}</label>
    {% endfor %}
  </fieldset>
  <button name="decision" value="allow">Allow</button>
  <button name="decision" value="deny">Cancel</button>
</form>
{% endblock %}
