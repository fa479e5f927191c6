<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
<title>Pulsehaus screenshot</title>
<link rel="icon" href="data:," />
<script type="module" src="./main.ts"></script>
