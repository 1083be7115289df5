body {
  display: flex;
  flex-direction: column;
  max-width: 30rem;
  min-height: 100svh;
  margin: 0 auto;
}

main {
  flex: 1;
  padding: 24px 20px 0;
}

footer {
  padding: 8px 20px 16px;
  font-size: 0.8125rem;
  text-align: center;
}

footer a {
  color: var(--text-secondary);
}

.cover {
  position: relative;
  height: 164px;
  padding: 24px 20px;
  overflow: hidden;
  border-radius: 0 0 32px 32px;
  background: linear-gradient(135deg, var(--cover-start), var(--cover-end));
  color: var(--on-cover);
}

.brand {
  position: relative;
  z-index: 1;
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 22px;
  font-weight: 800;
  line-height: 28px;
  letter-spacing: -0.02em;
}

.brand .icon {
  color: var(--highlight);
  font-size: 28px;
}

/* The font size is the tile's width, and scales every part of the illustration. */
.cover-art {
  position: absolute;
  right: 0.5em;
  bottom: 0.32em;
  width: 1em;
  height: 1em;
  font-size: 84px;
}

.cover-art::before {
  content: '';
  position: absolute;
  inset: -0.32em;
  border-radius: 50%;
  background: rgb(255 255 255 / 22%);
  box-shadow:
    0 0 0 0.45em var(--cover-circle),
    0 0 0 1em var(--cover-circle);
}

.cover-tile,
.cover-badge {
  position: absolute;
  display: grid;
  place-items: center;
  border-radius: 28%;
  box-shadow: var(--shadow);
}

.cover-tile {
  inset: 0;
  background: var(--on-cover);
  color: var(--cover-start);
  transform: rotate(-8deg);
}

.cover-badge {
  top: -0.22em;
  right: -0.16em;
  width: 0.42em;
  height: 0.42em;
  background: var(--highlight);
  color: var(--on-highlight);
  transform: rotate(12deg);
}

.cover-art .icon {
  width: 52%;
  height: 52%;
}

.introduction {
  margin-top: 8px;
  color: var(--text-secondary);
}

.introduction strong {
  color: var(--text-primary);
}

.warning {
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--danger-tint);
  font-size: 0.8125rem;
  line-height: 1.125rem;
}

.warning strong {
  display: block;
  margin-bottom: 4px;
  color: var(--danger);
  font-size: 0.9375rem;
}

.notice-page .cover {
  flex: 1;
  min-height: 220px;
  max-height: 560px;
}

.notice-page main {
  flex: none;
}

.notice-page .cover-art {
  right: calc(50% - 0.5em);
  bottom: calc(50% - 0.5em - 16px);
  font-size: clamp(84px, 17svh, 144px);
}

.notice-page .button {
  margin-top: 24px;
}

.article-page {
  max-width: 42rem;
  padding-bottom: 32px;
}

.article-page h2 {
  margin: 32px 0 12px;
}

dl {
  padding: 16px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--surface);
}

dt {
  font-size: 1rem;
  font-weight: 700;
}

dd {
  margin-top: 4px;
  color: var(--text-secondary);
}

dd + dt {
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--divider);
}

/* Keeps a form's button on the first screen of a small phone. */
@media (max-height: 700px) {
  .form-page .cover {
    height: 76px;
    border-radius: 0 0 24px 24px;
  }

  .form-page .cover-art {
    right: 28px;
    font-size: 42px;
  }

  .form-page main {
    padding-top: 20px;
  }
}

@media (min-width: 44rem) {
  .cover,
  .form-page .cover {
    margin: 32px 20px 0;
    border-radius: 24px;
  }
}
