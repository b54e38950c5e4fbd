/** Appends `path` to `baseUrl`, which may have a path of its own. */
export function joinUrl(baseUrl: string, path: string): string {
  return baseUrl.replace(/\/$/, '') + path;
}

/** A page for the phone's browser. Neither argument is escaped, so neither may contain unvalidated input. */
export function renderPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<link rel="icon" href="data:,">
<style>
  body { max-width: 420px; margin: 15vh auto 0; padding: 0 24px; background: #0E1013; color: #A9B0B9;
    font: 16px/1.5 system-ui, sans-serif; text-align: center }
  h1, code { color: #F3F4F2; font-size: 26px; line-height: 1.3 }
  code { user-select: all }
  a { display: block; margin: 32px 0; padding: 14px; border-radius: 14px; background: #FF8534; color: #14100C;
    font-weight: 600; text-decoration: none }
</style>
<h1>${title}</h1>
${bodyHtml}
</html>`;
}
