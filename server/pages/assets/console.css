/* Forms */

.form {
  display: grid;
  gap: 16px;
  padding: 20px;
}

.field {
  display: grid;
  gap: 8px;
}

.field label {
  font-size: 0.875rem;
  font-weight: 600;
}

.field :is(input, textarea) {
  width: 100%;
  min-height: 56px;
  padding: 12px 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  outline-offset: -1px;
  resize: vertical;
}

.field [aria-invalid='true'] {
  border-color: var(--negative-foreground);
  outline-color: var(--negative-foreground);
  background: var(--negative-container);
}

.field .code-input {
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: 0.3em;
  text-align: center;
}

.field-error {
  color: var(--negative-foreground);
  font-size: 0.875rem;
}

.field-error:empty {
  display: none;
}

.centered-card {
  width: min(100%, 26rem);
  margin: 6vh auto 0;
  padding: 32px 24px;
  border-radius: 24px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

/* Inbox */

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--primary-foreground);
  font-size: 1.125rem;
  font-weight: 700;
  text-transform: uppercase;
}

.caption {
  color: var(--on-surface-muted);
  font-size: 0.75rem;
  font-weight: 500;
}

.thread-list {
  padding: 0;
  overflow: hidden;
  list-style: none;
}

.thread-list li + li {
  border-top: 1px solid var(--outline-muted);
}

.thread-link {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: 2px 12px;
  padding: 16px;
  color: inherit;
  font-weight: 400;
  text-decoration: none;
  outline-offset: -4px;
}

.thread-link:is(:hover, :active) {
  background: var(--surface-muted);
}

.thread-link .avatar {
  grid-row: span 3;
}

.thread-link .truncated {
  grid-column: 2 / -1;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.tag {
  padding: 4px 12px;
  border-radius: 999px;
  background: var(--secondary-container);
  color: var(--secondary-foreground);
  font-size: 0.75rem;
  font-weight: 700;
}

.tag.positive {
  background: var(--positive-container);
  color: var(--positive-foreground);
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 48px 24px;
  text-align: center;
}

/* Thread */

.thread {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 24px;
}

.member {
  display: grid;
  gap: 12px;
  padding: 20px 20px 8px;
}

.member header {
  display: flex;
  align-items: center;
  gap: 12px;
}

.member h1 {
  font-size: 1.125rem;
}

.member dl div {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  padding-block: 12px;
  border-top: 1px solid var(--outline-muted);
}

.member dd {
  font-weight: 600;
}

.conversation,
.messages {
  display: grid;
  gap: 16px;
  padding: 0;
}

.message {
  display: grid;
  justify-items: start;
  gap: 4px;
}

.message p {
  max-width: 85%;
  padding: 12px 16px;
  border-radius: 20px 20px 20px 4px;
  background: var(--surface);
  box-shadow: var(--shadow-card);
  white-space: pre-wrap;
}

.message.from-trainer {
  justify-items: end;
}

.message.from-trainer p {
  border-radius: 20px 20px 4px;
  background: var(--primary-fill);
  color: var(--on-fill);
}

@media (width >= 48rem) {
  .thread {
    grid-template-columns: 18rem minmax(0, 1fr);
  }

  .member {
    position: sticky;
    top: 24px;
  }

  .conversation .form .button {
    justify-self: end;
  }
}
