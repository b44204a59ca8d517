<!doctype html>
<title>Returning to Formfern</title>
<script>
  new BroadcastChannel('oauth').postMessage(location.search);
</script>
