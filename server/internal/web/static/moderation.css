/* The moderation page. */

:root {
  --content-width: 820px;
}

form {
  display: flex;
  flex-direction: column;
  gap: 24px;
  padding-block: 12px 24px;
}

h2,
.labels {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
}

h3 {
  font-size: 1rem;
}

h3 a {
  color: inherit;
  text-decoration-color: var(--muted);
  text-underline-offset: 3px;
}

.page-header {
  display: flex;
  align-items: center;
  gap: 12px;
}

:is(.page-header, .row) > div {
  flex: 1;
  min-width: 0;
}

.result {
  border-radius: 14px;
  background: var(--accent-tint);
  font-weight: 600;
}

.result + * {
  border-top: 0;
}

.empty .icon {
  color: var(--success);
}

.items {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 0;
}

.items + p,
details > .button {
  margin-top: 10px;
}

.item {
  display: flex;
  flex-wrap: wrap;
  overflow: hidden;
}

.photo {
  position: relative;
  flex: 1 1 260px;
  min-height: 240px;
  background: var(--raised);
  outline-offset: -4px;
}

.photo img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.item-body {
  display: flex;
  flex: 4 1 300px;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
  padding: 16px;
}

.badge.accent {
  background: var(--accent-tint);
  color: var(--accent);
}

.badge.warning {
  background: var(--warning-tint);
}

blockquote {
  padding-inline-start: 12px;
  border-inline-start: 3px solid var(--accent);
  white-space: pre-line;
}

summary {
  margin-block: -8px;
  padding-block: 13px;
  cursor: pointer;
}

.button-row .button {
  max-width: 240px;
  min-height: 44px;
  padding-inline: 12px;
  font-size: 0.875rem;
}

.button.danger {
  color: var(--danger);
}
