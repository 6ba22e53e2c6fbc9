<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
        <title>AI Gateway</title>
        <script src="/app/theme.js"></script>
        <style>
            html, body, #root { height: 100%; }
            html { background: #ffffff; color-scheme: light; }
            html.dark { background: #212121; color-scheme: dark; }
            body { margin: 0; overflow: hidden; }
            #root { display: flex; }
            * { scrollbar-width: thin; }
            :focus-visible { outline: 2px solid var(--colors-link); outline-offset: -2px; }
            .rising { animation: rise 180ms ease-out; }
            @keyframes rise { from { transform: translateY(24px); } }
            @media (prefers-reduced-motion: reduce) { .rising { animation: none; } }
        </style>
    </head>
    <body>
        <noscript>AI Gateway needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
