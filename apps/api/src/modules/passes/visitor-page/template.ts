import { hash } from 'node:crypto';
import { brand, brandSvg } from '@serambi/design-tokens';
import { Eta } from 'eta';
import type { VisitorPageModel } from './page-model';
import { STYLESHEET } from './stylesheet';

const buildIcon = (path: string): string =>
  `<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${path}"/></svg>`;

const SAVE_ICON = buildIcon('M12 4v11m-4-4 4 4 4-4M5 16v2a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2v-2');
const CALENDAR_ICON = buildIcon(
  'M8 3v4m8-4v4M4 10h16M6 5h12a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2Z',
);
const ENDED_ICON = buildIcon(
  'M4 5h16a2 2 0 0 1 2 2v2a3 3 0 0 0 0 6v2a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2v-2a3 3 0 0 0 0-6V7a2 2 0 0 1 2-2Zm5.5 4.5 5 5m0-5-5 5',
);

const TICKET = `
<article>
  <header>
    <div><p class="overline"><%= ticket.estateName %></p><h1 dir="auto"><%= ticket.visitorName %></h1></div>
    <p class="badge <%= it.state %>"><%= it.label %></p>
  </header>
  <div class="codes">
    <p class="hint"><%= it.hint %></p>
    <img src="<%= ticket.qrImageUrl %>" width="259" height="259" alt="<%= texts.qrLabel %>">
    <p class="secondary"><%= texts.shortCodeLabel %></p>
    <p class="short-code"><%= ticket.shortCode %></p>
  </div>
  <% for (const row of ticket.detailRows) { %>
    <dl>
      <% for (const detail of row) { %>
        <div>
          <dt><%= detail.label %></dt>
          <dd><%= detail.value %></dd>
          <% if (detail.note) { %><dd class="secondary"><%= detail.note %></dd><% } %>
        </div>
      <% } %>
    </dl>
  <% } %>
</article>
<p class="actions">
  <a href="<%= ticket.qrImageUrl %>" download="visitor-pass.png">${SAVE_ICON}<%= texts.saveImage %></a>
  <a href="<%= ticket.calendarPath %>">${CALENDAR_ICON}<%= texts.addToCalendar %></a>
</p>`;

// The head is the same for every pass, so that a chat app's link preview reveals nothing.
const PAGE = `<% const { texts, ticket } = it %><!doctype html>
<html lang="<%= texts.locale %>">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width,initial-scale=1">
  <meta name="robots" content="noindex,nofollow">
  <meta name="referrer" content="no-referrer">
  <meta name="format-detection" content="telephone=no">
  <meta property="og:title" content="<%= texts.title %>">
  <meta property="og:description" content="<%= texts.description %>">
  <title><%= texts.title %></title>
  <link rel="icon" href="data:image/svg+xml;base64,${btoa(brandSvg)}">
  <style>${STYLESHEET}</style>
</head>
<body>
  <nav aria-label="<%= texts.languageLabel %>">
    <% for (const [language, other] of it.languages) { %>
      <a href="?lang=<%= language %>" lang="<%= other.locale %>"<% if (other === texts) { %> aria-current="true"<% } %>><%= other.languageName %></a>
    <% } %>
  </nav>
  <main>
    <% if (ticket) { %>${TICKET}<% } else { %>
      <article class="ended">${ENDED_ICON}<h1><%= it.label %></h1><p><%= it.hint %></p></article>
    <% } %>
  </main>
  <footer>
    <% if (it.privacyText) { %><p><%= it.privacyText %></p><% } %>
    <% if (it.privacyContact) { %>
      <p><%= texts.privacyContactLabel %>: <a href="<%= it.privacyContact.href %>"><%= it.privacyContact.text %></a></p>
    <% } %>
    <p class="brand">${brandSvg.replace(/xmlns="[^"]+"/, 'aria-hidden="true"')}${brand.name}</p>
  </footer>
</body>
</html>`;

const eta = new Eta({ rmWhitespace: true });
const pageTemplate = eta.compile(PAGE);

export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  'img-src data:',
  `style-src 'sha256-${hash('sha256', STYLESHEET, 'base64')}'`,
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Eta escapes every `<%= %>` value. Only constants are interpolated into the template's source. */
export function renderVisitorPage(model: VisitorPageModel): string {
  return eta.render(pageTemplate, model);
}
