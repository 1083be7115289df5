@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 200 800;
  font-display: swap;
  src: url('fonts/plus-jakarta-sans-latin.woff2') format('woff2');
}

:root {
  --background: #f5f8fc;
  --surface: #ffffff;
  --divider: #dfe7f1;
  --text-primary: #0e1a2f;
  --text-secondary: #55657d;
  --accent: #086cc0;
  --on-accent: #ffffff;
  --danger: #c81e4b;
  --danger-tint: #fdebf0;
  --highlight: #ffc83d;
  --on-highlight: #0e1a2f;
  --on-cover: #ffffff;
  --cover-circle: rgb(255 255 255 / 8%);
  --shadow: 0 12px 28px rgb(14 26 47 / 18%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0c1526;
    --surface: #172338;
    --divider: #2b3b57;
    --text-primary: #f0f5fb;
    --text-secondary: #9dacc3;
    --accent: #5cbdfa;
    --on-accent: #06213a;
    --danger: #ff8fa9;
    --danger-tint: #44192a;
  }
}

.cover-accent {
  --cover-start: #0a5bc4;
  --cover-end: #2bb3f3;
}
.cover-success {
  --cover-start: #0a7a62;
  --cover-end: #43cf9a;
}
.cover-neutral {
  --cover-start: #14294d;
  --cover-end: #3567ae;
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  background: var(--background);
  -webkit-text-size-adjust: 100%;
}

body {
  color: var(--text-primary);
  font:
    500 0.9375rem/1.375rem 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: min(1.75rem, 13vw);
  font-weight: 800;
  line-height: 2.125rem;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.375rem;
  font-weight: 800;
  line-height: 1.75rem;
  letter-spacing: -0.01em;
}

a {
  color: var(--accent);
  font-weight: 700;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 1em;
  height: 1em;
  fill: currentColor;
}
