<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>{% block title %}{% endblock %}</title>
<style>
  body { margin: 0 auto; max-width: 640px; padding: 12px; background: #f0ebf8; color: #202124; font: 15px/1.4 system-ui, sans-serif; }
  section, fieldset { margin: 0 0 12px; padding: 16px 20px; min-width: 0; background: #fff; border: 1px solid #dadce0; border-radius: 8px; }
  h1 { margin: 0; font-size: 24px; font-weight: 400; }
  h2, legend { margin: 0 0 8px; padding: 0; font-size: 16px; font-weight: 500; }
  legend { float: left; width: 100%; }
  label { display: block; clear: both; padding: 6px 0; }
  input, select, textarea, button { font: inherit; }
  button { padding: 8px 24px; background: #673ab7; color: #fff; border: 0; border-radius: 4px; }
  footer { padding: 16px 0; color: #5f6368; font-size: 12px; text-align: center; }
</style>
</head>
<body>
{% block content %}{% endblock %}
<footer>A local fake of Google, for development.</footer>
</body>
</html>
