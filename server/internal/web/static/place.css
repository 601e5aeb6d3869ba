.hero {
  position: relative;
  display: grid;
  place-items: center;
  aspect-ratio: 16 / 10;
  overflow: hidden;
  border-radius: 24px;
  background:
    radial-gradient(circle, #ffffff1a 47px, transparent 48px),
    radial-gradient(circle, #ffffff1a 84px, transparent 85px), var(--cuisine);
  color: #ffffff;
}

.hero.without-photo {
  aspect-ratio: 3 / 1;
}

.hero .icon {
  font-size: 2.5rem;
}

.hero img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.hero figcaption {
  position: absolute;
  right: 12px;
  bottom: 12px;
  max-width: calc(100% - 24px);
  padding: 3px 10px;
  border-radius: 12px;
  background: #000000b3;
  color: #ffffff;
  font-size: 0.75rem;
}

.hero a {
  color: inherit;
}

.overview {
  display: flex;
  flex-direction: column;
  gap: 4px;
  margin-top: -4px;
  font-size: 0.9375rem;
}

.overview .button-row {
  margin-top: 12px;
}

.rating {
  display: flex;
  align-items: center;
  gap: 5px;
}

.rating .icon {
  color: var(--star);
}

.diet > .icon {
  width: 40px;
  height: 40px;
  padding: 9px;
  border-radius: 12px;
  background: var(--accent-tint);
  color: var(--accent);
}

.diet > div {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
}

.diet .caption {
  width: 100%;
}

.note {
  display: flex;
  gap: 8px;
  margin-top: 12px;
}

.note .icon {
  margin-top: 0.125em;
}

.note.disputed {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--warning-tint);
  font-size: 0.875rem;
}

.hours {
  padding: 10px 16px;
  font-size: 0.875rem;
}

.hours > div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding-block: 5px;
}

.hours [aria-current] {
  color: var(--accent);
  font-weight: 700;
}

.hours dd {
  display: grid;
  text-align: end;
}

.action-bar {
  position: sticky;
  bottom: 0;
  padding: 12px var(--gutter) max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--bar);
}

.action-bar .button {
  max-width: calc(var(--content-width) - 2 * var(--gutter));
  margin-inline: auto;
}
