<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="robots" content="noindex">
<link rel="icon" href="data:,">
<title>Formfern emails</title>
<style>
  body { max-width: 360px; margin: 20vh auto 0; padding: 0 24px; font: 15px/20px system-ui, sans-serif; text-align: center; }
  header { color: light-dark(#16732f, #30d158); font-size: 17px; font-weight: 700; }
  h1 { margin: 20px 0 8px; font-size: 20px; line-height: 26px; }
  p { margin: 0 0 24px; color: light-dark(#636366, #98989f); }
  button { width: 100%; min-height: 48px; border: 0; border-radius: 24px; background: #30d158; color: #04210c; font: inherit; font-weight: 600; cursor: pointer; }
</style>
</head>
<body>
<header>Formfern</header>
<main>
{% if step == "confirm" %}
  <h1>Stop emails about this form?</h1>
  <p>You’ll still see new responses in the app.</p>
  <form method="post"><button>Stop emails</button></form>
{% elif step == "done" %}
  <h1>Emails stopped</h1>
  <p>To get them again, switch this form’s notifications off and on in the app’s Settings.</p>
{% else %}
  <h1>This link doesn’t work</h1>
  <p>Open the whole link from the email, or switch this form’s notifications off in the app’s Settings.</p>
{% endif %}
</main>
</body>
</html>
