<!doctype html>
<!-- The body tags are omitted on purpose: Expo inserts the phone entry before a closing one. -->
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Gramleaf preview</title>
  <link rel="icon" href="data:," />
  <link rel="stylesheet" href="/phone.css" />
  <link rel="stylesheet" href="/panel.css" />
  <div id="root"></div>
  <div id="splash"><strong>Gramleaf</strong>The first start can take a minute or two.</div>
  <script>
    // A desktop window gets the control panel, which loads this page again in a phone-size frame.
    const entry =
      window === window.top && window.innerWidth >= 700 ? "dev/panel/index" : "dev/index";
    const script = document.createElement("script");
    script.src = `/${entry}.bundle?platform=web&dev=true&lazy=true&transform.engine=hermes&transform.reactCompiler=true`;
    script.onerror = () => {
      document.getElementById("splash").textContent = "The bundle failed. See the terminal.";
    };
    document.head.append(script);
  </script>
</html>
