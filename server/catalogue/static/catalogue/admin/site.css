/* Applies theme.css to Django's admin: its variables, header, lists and messages. */

:root {
  --font-family-primary: var(--font-family);
  --primary: var(--color-header-control);
  --secondary: var(--color-header);
  --accent: var(--color-gold);
  --body-bg: var(--color-surface);
  --body-fg: var(--color-text);
  --body-loud-color: var(--color-text);
  --body-medium-color: var(--color-muted-text);
  --body-quiet-color: var(--color-muted-text);
  --header-color: var(--color-cream);
  --breadcrumbs-bg: var(--color-header-control);
  --breadcrumbs-fg: var(--color-cream);
  --breadcrumbs-link-fg: var(--color-cream);
  --link-fg: light-dark(#1b4a94, var(--color-gold));
  --link-hover-color: var(--color-text);
  --link-selected-fg: var(--color-text);
  --hairline-color: var(--color-divider);
  --border-color: var(--color-control-border);
  --error-fg: var(--color-danger);
  --message-success-bg: light-dark(#d9efe1, #14573a);
  --message-warning-bg: var(--color-warning);
  --message-error-bg: light-dark(#fde3e0, #57110c);
  --darkened-bg: color-mix(in srgb, var(--color-surface), var(--color-background));
  --selected-bg: var(--color-tint);
  --selected-row: var(--color-tint);
  --button-fg: var(--color-text);
  --button-bg: var(--color-tint);
  --button-hover-bg: var(--color-divider);
  --close-button-bg: var(--color-tint);
  --close-button-hover-bg: var(--color-divider);
  --default-button-bg: var(--color-primary);
  --default-button-hover-bg: color-mix(in srgb, var(--color-primary) 85%, var(--color-surface));
  --delete-button-bg: var(--message-error-bg);
  --delete-button-hover-bg: var(--message-error-bg);
}

html {
  accent-color: var(--color-primary);
}
body,
body.login {
  background: var(--color-background);
  font-size: 1rem;
}
td,
th,
label,
input,
select,
textarea,
.form-row,
.button {
  font-size: 0.9375rem;
}
.theme-toggle {
  display: none;
}

#site-name a:any-link {
  display: flex;
  align-items: center;
  gap: 10px;
  color: var(--color-cream);
  font-weight: 700;
}
#user-tools,
#logout-form button {
  font-size: 0.875rem;
  letter-spacing: 0;
  text-transform: none;
}
#content {
  box-sizing: border-box;
  max-width: 1320px;
  margin: 0 auto;
}
#content h1 {
  color: var(--color-text);
  font-size: 1.75rem;
  font-weight: 700;
}

.module,
#changelist-filter {
  border: 1px solid var(--color-divider);
  border-radius: 16px;
  background: var(--color-surface);
  overflow: hidden;
}
.module h2,
.module caption,
#changelist-filter h2 {
  padding: 12px 16px;
  border: 0;
  background: var(--color-tint);
  color: var(--color-text);
  font-size: 1.0625rem;
  font-weight: 700;
  letter-spacing: 0;
  text-transform: none;
}
.module caption a.section:any-link {
  color: inherit;
}
td,
th {
  padding: 12px 16px;
  vertical-align: middle;
}
thead th {
  font-size: 0.875rem;
  text-transform: none;
}
.dashboard #content {
  width: auto;
  max-width: 1040px;
}
@media (min-width: 1025px) {
  .dashboard #content.colMS {
    padding-right: 340px;
  }
}
#content-related {
  background: none;
}
#content-related .module {
  background: var(--color-surface);
}

.button,
form .button,
a.button,
input[type='submit'],
.submit-row input,
.object-tools a:any-link,
::file-selector-button {
  padding: 10px 16px;
  border: 0;
  border-radius: 12px;
  background-color: var(--button-bg);
  color: var(--button-fg);
  font: 700 0.9375rem / 1.25 var(--font-family);
  letter-spacing: 0;
  text-transform: none;
  cursor: pointer;
}
.button.default,
input[type='submit'].default,
.login input[type='submit'],
.object-tools a.addlink:any-link {
  background: var(--color-primary);
  color: var(--color-on-primary);
  font-weight: 700;
}
.object-tools {
  margin-top: -56px;
}
.object-tools li {
  height: auto;
  margin-left: 8px;
}
ul.messagelist li {
  font-size: 0.9375rem;
}

#changelist {
  border: 0;
  border-radius: 0;
  background: none;
}
#changelist .changelist-form-container {
  border: 1px solid var(--color-divider);
  border-radius: 16px;
  background: var(--color-surface);
  overflow: hidden;
}
#changelist #toolbar,
#changelist .actions,
#changelist .paginator {
  margin: 0;
  padding: 12px 16px;
  border: 0;
}
#changelist #toolbar form input,
#changelist .actions :is(select, .button) {
  box-sizing: border-box;
  height: 2.5rem;
  padding: 0 12px;
  border-radius: 10px;
  font-size: 0.9375rem;
}
#changelist .actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px;
}
#changelist .actions select {
  vertical-align: middle;
}
#changelist thead th .text a {
  padding: 8px 16px;
}
#changelist thead th.action-checkbox-column .text span {
  padding: 8px 16px;
}
#changelist-filter li {
  font-size: 0.9375rem;
}
#changelist-filter li.selected {
  border-color: var(--color-gold);
  font-weight: 700;
}

.login #container {
  border-radius: 16px;
}
