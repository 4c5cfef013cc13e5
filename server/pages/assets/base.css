:root {
  color-scheme: light dark;
  --screen-background: light-dark(#f8fafc, #181a20);
  --surface: light-dark(#ffffff, #23262f);
  --surface-muted: light-dark(#f1f5f9, #2e323d);
  --outline: light-dark(#7f8da3, #7a8496);
  --outline-muted: light-dark(#e2e8f0, #3a3f4c);
  --on-surface: light-dark(#1e293b, #f9fafb);
  --on-surface-muted: light-dark(#5a6a80, #a8b0bd);
  --on-fill: #ffffff;
  --overlay-fill: rgb(15 23 42 / 26%);
  --primary-fill: light-dark(#0056d2, #2b6de8);
  --primary-foreground: light-dark(#0056d2, #8ab4ff);
  --primary-container: light-dark(#e6f0fa, #1f3152);
  --secondary-foreground: light-dark(#b83a06, #fdba74);
  --secondary-container: light-dark(#ffefe0, #43291a);
  --positive-foreground: light-dark(#047857, #34d399);
  --positive-container: light-dark(#dcfce7, #15382d);
  --negative-foreground: light-dark(#c81e1e, #fa8f8f);
  --negative-container: light-dark(#fef2f2, #44232a);
  --gradient-primary: linear-gradient(
    135deg,
    light-dark(#0a62e0, #1357c9),
    light-dark(#003d99, #0b2f73)
  );
  --shadow-card: 0 2px 12px light-dark(rgb(15 23 42 / 7%), transparent);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--screen-background);
  color: var(--on-surface);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

h2 {
  font-size: 1.25rem;
  letter-spacing: -0.02em;
}

a {
  color: var(--primary-foreground);
  font-weight: 600;
}

:focus-visible {
  outline: 2px solid var(--primary-foreground);
  outline-offset: 2px;
}

.container {
  max-width: 60rem;
  margin-inline: auto;
  padding-inline: 16px;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  padding-block: 24px 32px;
}

.site-header {
  border-radius: 0 0 24px 24px;
  background: var(--gradient-primary);
  color: var(--on-fill);
  padding-block: 16px;
}

.site-header :is(.container, form, .brand) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.site-header :focus-visible {
  outline-color: var(--on-fill);
}

.brand {
  font-size: 1.25rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}

.account-email {
  font-size: 0.875rem;
}

.muted {
  color: var(--on-surface-muted);
}

.card {
  border-radius: 16px;
  background: var(--surface);
  box-shadow: var(--shadow-card);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 56px;
  padding-inline: 24px;
  border: 0;
  border-radius: 16px;
  background: var(--primary-fill);
  color: var(--on-fill);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button:is(:hover, :active) {
  filter: brightness(0.94);
}

.button:is(.tonal, .overlay) {
  min-height: 44px;
  padding-inline: 16px;
  font-size: 0.875rem;
}

.button.tonal {
  background: var(--primary-container);
  color: var(--primary-foreground);
}

.button.overlay {
  background: var(--overlay-fill);
}

.article {
  display: grid;
  gap: 12px;
  max-width: 44rem;
  margin-inline: auto;
  padding: clamp(20px, 5vw, 40px);
}

.article h2 {
  margin-top: 16px;
}

.article ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}

.article ::marker {
  color: var(--primary-foreground);
}

@media (width < 48rem) {
  .account-email {
    display: none;
  }
}
