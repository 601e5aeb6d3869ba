/* The moderators' sign-in form. */

:root {
  --content-width: 460px;
}

form.card {
  display: grid;
  gap: 20px;
  margin-top: 8vh;
  padding: 24px var(--gutter);
}

label {
  display: grid;
  gap: 6px;
  font-size: 0.875rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 48px;
  padding-inline: 14px;
  border: 1px solid var(--muted);
  border-radius: 12px;
  background: var(--background);
  color: var(--text);
  font-family: inherit;
  font-size: 1rem;
}

#error {
  display: flex;
  gap: 8px;
  font-size: 0.875rem;
  font-weight: 600;
}
