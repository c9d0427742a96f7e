<!doctype html>
<html lang="en">
  <title>Signing in</title>
  <script>
    new BroadcastChannel('oauth2redirect').postMessage(location.search);
    window.close();
  </script>
</html>
