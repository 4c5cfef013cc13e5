/** Runs in the page. Lists the controls that lack a name or a 44-point target. */
export function listControlDefects() {
  const MIN_TARGET_SIZE = 43.5;
  const selector =
    'button, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  return [...document.querySelectorAll(selector)]
    .filter(
      (element) =>
        element.checkVisibility() &&
        !element.closest('[aria-hidden=true], [aria-label="Dev panel"]'),
    )
    .flatMap((element) => {
      const name = element.ariaLabel || element.innerText.trim();
      const { width, height } = element.getBoundingClientRect();
      if (!name) return `control without a name: ${element.outerHTML.slice(0, 80)}`;
      return Math.min(width, height) < MIN_TARGET_SIZE ? `"${name}" is ${width} × ${height}` : [];
    });
}
