/* Tokens and components of every page. The tokens mirror the app's theme. */

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 200 800;
  font-display: swap;
  src: url('plus-jakarta-sans-latin.woff2') format('woff2');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 200 800;
  font-display: swap;
  src: url('plus-jakarta-sans-latin-ext.woff2') format('woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF;
}

:root {
  color-scheme: light dark;
  --background: #f8f7fb;
  --bar: #ffffff;
  --card: #ffffff;
  --raised: #efedf5;
  --border: #e7e4ef;
  --text: #16131f;
  --muted: #5f6472;
  --accent: #6d28d9;
  --success: #047857;
  --warning: #b45309;
  --danger: #b91c1c;
  --star: #f59e0b;
  --accent-tint: #7c3aed22;
  --success-tint: #10b9811a;
  --warning-tint: #f59e0b1f;
  --gradient: linear-gradient(120deg, #7c3aed, #db2777);
  --gutter: 20px;
  --content-width: 600px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f1419;
    --bar: #1a1f2e;
    --card: #1e2330;
    --raised: #252b3a;
    --border: #2a3142;
    --text: #ffffff;
    --muted: #9ca3af;
    --accent: #a78bfa;
    --success: #34d399;
    --warning: #fbbf24;
    --danger: #f87171;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  /* Keeps a focused element clear of a pinned action bar. */
  scroll-padding-bottom: 140px;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

main,
.site-header {
  width: 100%;
  max-width: var(--content-width);
  margin-inline: auto;
  padding-inline: var(--gutter);
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 24px;
  padding-bottom: 24px;
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.25;
}

h2 {
  margin-bottom: 10px;
  font-size: 1.125rem;
}

a {
  color: var(--accent);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.site-header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-block: 14px;
  line-height: 1.25;
}

.site-header strong {
  font-size: 1.125rem;
  font-weight: 800;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentColor;
}

.muted,
.caption {
  color: var(--muted);
}

.caption {
  font-size: 0.8125rem;
}

.success {
  color: var(--success);
}

.warning {
  color: var(--warning);
}

.danger {
  color: var(--danger);
}

.card {
  padding: 0;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
}

.row + * {
  border-top: 1px solid var(--border);
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 3px 8px;
  border-radius: 8px;
  background: var(--raised);
  font-size: 0.75rem;
  font-weight: 600;
}

.badge.success {
  background: var(--success-tint);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  padding: 8px 12px;
  border: 0;
  border-radius: 14px;
  background: var(--raised);
  color: var(--text);
  font-family: inherit;
  font-size: 0.875rem;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  transform: scale(0.97);
}

.button.primary {
  min-height: 52px;
  padding-inline: 32px;
  background: var(--gradient);
  color: #ffffff;
  font-size: 1rem;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.button-row .button {
  flex: auto;
}

.message {
  display: grid;
  justify-items: center;
  gap: 12px;
  max-width: 360px;
  margin: auto;
  padding-block: 24px 64px;
  text-align: center;
}

.message > .icon {
  width: 88px;
  height: 88px;
  margin-bottom: 8px;
  padding: 22px;
  border-radius: 28px;
  background: var(--accent-tint);
  color: var(--accent);
}

.message > .button {
  margin-top: 12px;
}
