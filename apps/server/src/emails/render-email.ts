import { html } from 'hono/html';

interface EmailContent {
  heading: string;
  paragraphs: string[];
  link?: { label: string; url: string };
}

/** Renders the same content as plain text and as HTML, in which every value is escaped. */
export async function renderEmail({
  heading,
  paragraphs,
  link,
}: EmailContent): Promise<{ text: string; html: string }> {
  const linkLines = link === undefined ? [] : [`${link.label}: ${link.url}`];
  const document = await html`<!doctype html>
    <html lang="en">
      <body style="margin:0;padding:24px 16px;background:#f5f7f6;color:#101915;font:15px/1.5 Arial,sans-serif">
        <div style="max-width:480px;margin:auto;padding:24px;background:#fff;border-radius:16px">
          <h1 style="margin:0;font-size:22px">${heading}</h1>
          ${paragraphs.map((paragraph) => html`<p style="white-space:pre-line">${paragraph}</p>`)}
          ${link && html`<a href="${link.url}" style="display:inline-block;padding:12px 20px;background:#0b6b4d;border-radius:12px;color:#fff;text-decoration:none">${link.label}</a>`}
        </div>
      </body>
    </html>`;
  return { text: [heading, ...paragraphs, ...linkLines].join('\n\n'), html: document.toString() };
}
