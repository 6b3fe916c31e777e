import { hash } from 'node:crypto';
import fs from 'node:fs';
import { html, raw } from 'hono/html';

export type Html = ReturnType<typeof html>;

// Both are inlined, so that the page is one request.
const STYLE = fs.readFileSync(new URL('page.css', import.meta.url), 'utf8');
const SCRIPT = fs.readFileSync(new URL('copy-buttons.js', import.meta.url), 'utf8');

export const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': [
    "default-src 'none'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
    'img-src data:',
    `style-src 'sha256-${hash('sha256', STYLE, 'base64')}'`,
    `script-src 'sha256-${hash('sha256', SCRIPT, 'base64')}'`,
  ].join('; '),
  'x-robots-tag': 'noindex',
};

export async function renderLayout(title: string, content: Html): Promise<string> {
  const page = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <meta property="og:title" content="${title}" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${raw(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <main>${content}</main>
        ${raw(`<script>${SCRIPT}</script>`)}
      </body>
    </html>`;
  return page.toString();
}
