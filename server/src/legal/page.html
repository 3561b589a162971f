<!doctype html>
<html lang="{language}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{title} · {app_name}</title>
    <style>
      {style}
    </style>
  </head>
  <body>
    <header>
      <strong>{app_name}</strong>
      <a href="?language={other_language}" lang="{other_language}">{other_language_name}</a>
    </header>
    <main>
      <h1>{title}</h1>
      {content} {contact}
    </main>
  </body>
</html>
