/* The privacy policy and the terms of use. */

main {
  padding-block: 12px 40px;
}

section {
  scroll-margin-top: var(--gutter);
}

header > h1 + p,
section > :not(h2) + * {
  margin-top: 10px;
}

section > :is(ul, ol) {
  display: grid;
  gap: 8px;
  padding-inline-start: 24px;
}

li::marker {
  color: var(--accent);
  font-weight: 700;
}

.summary {
  font-weight: 600;
}

.card.notice {
  padding: 16px;
  background: var(--warning-tint);
}
