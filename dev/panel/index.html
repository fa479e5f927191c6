<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pulsehaus preview</title>
    <link rel="icon" href="/src/assets/logo.svg" />
    <script type="module" src="/dev/panel/main.tsx"></script>
  </head>
  <body></body>
</html>
