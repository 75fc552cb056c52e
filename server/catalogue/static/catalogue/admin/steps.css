#steps {
  margin-bottom: 24px;
}
#steps h2 {
  padding-left: 12px;
  border-left: 5px solid var(--color-gold);
  font-size: 1.375rem;
}
#step-list {
  margin: 0 0 16px;
  padding: 0;
}
.step {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 28px;
  margin: 16px 0;
  padding: 16px 20px;
  border: 1px solid var(--color-divider);
  border-radius: 16px;
  background: var(--color-surface);
}
.step.is-deleted {
  border-style: dashed;
  background: none;
}
.step.is-deleted > :not(.step-header),
.step.is-deleted [data-move] {
  display: none;
}
.step-header,
.step-actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  width: 100%;
}
.step-header h3 {
  margin: 0 auto 0 0;
  padding: 0;
  color: var(--color-text);
  font-size: 1.25rem;
}
.step-image {
  width: 300px;
}
.step .image-frame {
  cursor: crosshair;
  touch-action: none;
}
.step-fields {
  display: grid;
  flex: 1 1 320px;
  align-content: start;
  gap: 14px;
}
.step label[for],
.step legend {
  display: block;
  padding: 0;
  font-size: 0.9375rem;
  font-weight: 700;
}
.step label {
  color: var(--color-text);
}
.step .helptext {
  width: 100%;
  margin: 2px 0 4px;
}
.step textarea,
.step input[type='text'],
.branch-fields select {
  width: 100%;
}
.field-row {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 0 12px;
  min-width: 0;
  border: 0;
}
.step .field-row label {
  font-weight: 400;
}
.field-row > .errorlist {
  width: 100%;
}
.field-row .related-widget-wrapper {
  margin: 2px 0;
}
.highlight-fields input {
  width: 6.5em;
}
.branch-fields > div:not(.helptext) {
  flex: 1 1 10rem;
  min-width: 0;
}
