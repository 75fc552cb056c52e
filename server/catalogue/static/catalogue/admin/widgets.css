/* The image upload widget, its redaction dialog, and the icon picker. */

.image-upload {
  display: grid;
  justify-items: start;
  gap: 4px;
  max-width: 300px;
}
.image-frame {
  position: relative;
  overflow: hidden;
  border-radius: 12px;
  outline: 1px solid var(--color-control-border);
  user-select: none;
}
.image-frame img {
  display: block;
  max-width: min(300px, 100%);
}
.image-frame:has(img[hidden]) {
  display: none;
}

#redaction-dialog[open] {
  display: flex;
  gap: 24px;
  padding: 24px;
  border: 1px solid var(--color-control-border);
  border-radius: 20px;
  background: var(--color-surface);
  color: var(--color-text);
}
#redaction-dialog::backdrop {
  background: #0d1830a6;
}
.redaction-viewport {
  overflow-y: auto;
  outline: 1px solid var(--color-control-border);
}
.redaction-viewport canvas {
  display: block;
  width: min(38vh, 45vw);
  cursor: crosshair;
  touch-action: none;
}
.redaction-controls {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: min(20rem, 35vw);
  line-height: 1.4;
}
.redaction-controls h2 {
  margin: 0;
  font-size: 1.5rem;
}
#redaction-caption {
  font-weight: 700;
  overflow-wrap: anywhere;
}
#redaction-confirm {
  margin-top: auto;
}

.icon-picker {
  flex: 0 1 44rem;
}
.icon-picker summary {
  display: inline-flex;
  align-items: center;
  gap: 16px;
}
.icon-picker summary::after {
  content: 'Change';
  font-weight: 400;
  text-decoration: underline;
}
.icon-picker[open] summary::after {
  content: 'Close';
}
.icon-picker input[type='search'] {
  width: 100%;
  margin: 12px 0;
}
.icon-option {
  display: flex;
  align-items: center;
  gap: 8px;
}
.icon-options {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(6rem, 1fr));
  gap: 4px;
  max-height: 20rem;
  padding: 4px;
  overflow-y: auto;
}
.aligned .icon-options label {
  position: relative;
  width: auto;
  min-width: 0;
  padding: 0;
  font-size: 0.8125rem;
  font-weight: 400;
  cursor: pointer;
}
.icon-options input {
  position: absolute;
  opacity: 0;
}
.icon-options .icon-option {
  flex-direction: column;
  padding: 10px 4px;
  border-radius: 12px;
  text-align: center;
}
.icon-options .icon {
  font-size: 1.375rem;
}
.icon-options .icon-option:hover {
  background: var(--color-tint);
}
.icon-options :checked + .icon-option {
  background: var(--color-primary);
  color: var(--color-on-primary);
}
.icon-options :focus-visible + .icon-option {
  outline: 3px solid var(--color-control-border);
}
