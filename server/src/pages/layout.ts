import { html } from 'hono/html';

export type Html = ReturnType<typeof html>;

export const STYLESHEET = `
:root { color-scheme: light dark; font: 1rem/1.6 system-ui, sans-serif; }
main { max-width: 40rem; margin: 0 auto; padding: 1.5rem 1rem; }
h1, h2 { line-height: 1.25; }
h2 { margin-top: 2rem; font-size: 1.2rem; }
label { display: block; margin-top: 1rem; font-weight: 600; }
input, button { box-sizing: border-box; width: 100%; padding: 0.75rem; border-radius: 0.6rem; font: inherit; }
input { border: 1px solid #64748b; }
button { margin-top: 1.5rem; border: 0; background: #b91c1c; color: #fff; font-weight: 600; cursor: pointer; }
[role='alert'] { padding: 0.75rem; border-radius: 0.6rem; background: #fef2f2; color: #b91c1c; }
`;

export function renderPage(title: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="stylesheet" href="pages.css" />
      </head>
      <body>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}
