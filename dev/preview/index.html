<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Formfern preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame.css" />
  </head>
  <body>
    <iframe
      title="Formfern"
      src="./app.html"
      allow="clipboard-read; clipboard-write"
    ></iframe>
    <form>
      <h1>Device controls</h1>
      <label
        ><input type="checkbox" name="isAirplaneMode" /> Airplane mode</label
      >
      <label
        >Purchase result
        <select name="purchaseResult">
          <option>active</option>
          <option>expired</option>
          <option>cancelled</option>
        </select>
      </label>
      <label
        >Push permission
        <select name="pushPermission">
          <option>granted</option>
          <option>denied</option>
        </select>
      </label>
      <label
        >Device unlock
        <select name="unlockResult">
          <option>succeeds</option>
          <option>fails</option>
          <option>unavailable</option>
        </select>
      </label>
      <label>Link <input name="sharedText" /></label>
      <button>Share into the app</button>
      <h2>Share sheet</h2>
      <output name="lastShare">Nothing shared yet.</output>
    </form>
    <script type="module" src="./frame.ts"></script>
  </body>
</html>
