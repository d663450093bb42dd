<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>Ironsheet preview</title>
        <link rel="icon" href="data:," />
        <style>
            @font-face {
                font-family: Barlow-Regular;
                src: url(/assets/fonts/Barlow-Regular.ttf);
            }
            @font-face {
                font-family: Barlow-SemiBold;
                src: url(/assets/fonts/Barlow-SemiBold.ttf);
            }
            @font-face {
                font-family: BarlowSemiCondensed-Bold;
                src: url(/assets/fonts/BarlowSemiCondensed-Bold.ttf);
            }
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
                overflow: hidden;
            }
            #root {
                display: flex;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
        <script src="/dev/index.bundle?platform=web&dev=false&minify=false"></script>
    </body>
</html>
