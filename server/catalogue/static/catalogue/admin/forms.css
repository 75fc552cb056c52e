html {
  /* Keeps a focused field clear of the submit bar. */
  scroll-padding-bottom: 120px;
}
input:is([type='text'], [type='number'], [type='password'], [type='search']),
select,
textarea {
  box-sizing: border-box;
  min-height: 2.5rem;
  padding: 8px 10px;
  border: 1px solid var(--color-control-border);
  border-radius: 10px;
  background-color: var(--color-surface);
}
::placeholder {
  color: var(--color-muted-text);
}
input[type='file'] {
  /* Hides “No file chosen”: the scripts clear the input after reading it. */
  width: 9rem;
  padding: 0;
  color: transparent;
}
.form-row {
  padding: 14px 16px;
}
.form-row:last-child {
  border-bottom: 0;
}
.aligned :is(label, legend) {
  padding-top: 10px;
  color: var(--color-text);
  font-size: 0.9375rem;
  font-weight: 700;
}
.aligned label + div.readonly {
  padding-top: 10px;
}
.aligned :is(.vTextField, textarea) {
  width: min(44rem, 100%);
}
.aligned :is(#id_section, #id_help_phone_number) {
  width: 16rem;
}
form .aligned div.help,
.helptext {
  color: var(--color-muted-text);
  font-size: 0.875rem;
}
ul.errorlist li {
  font-size: 0.9375rem;
  font-weight: 700;
}
.errornote {
  border-radius: 12px;
  font-size: 1rem;
}
.related-widget-wrapper-link,
.timezonewarning {
  display: none;
}
.related-widget-wrapper:has(.select2) {
  flex: 0 1 44rem;
}
.select2.select2-container {
  /* Select2 sets the width inline. */
  width: 100% !important;
  min-width: 0;
}
.select2.select2-container .select2-selection {
  min-height: 2.5rem;
  padding-top: 4px;
  border-color: var(--color-control-border);
  border-radius: 10px;
}
.select2.select2-container .select2-selection .select2-selection__arrow {
  top: 7px;
}
.select2.select2-container .select2-selection .select2-selection__choice {
  margin-top: 2px;
  padding: 4px 10px;
  border: 0;
  border-radius: 8px;
  background: var(--color-tint);
}
.select2 input.select2-search__field {
  min-height: 0;
}
.module.collapse summary {
  padding: 12px 16px;
  border: 0;
  background: var(--color-tint);
  color: var(--color-text);
}
.module.collapse summary h2 {
  padding: 0;
}
.shared-link {
  margin-bottom: 16px;
  overflow-wrap: anywhere;
}
.shared-link a {
  text-decoration: underline;
}
.duplicate-form {
  display: grid;
  justify-items: start;
  gap: 12px;
  max-width: 40rem;
  padding: 20px;
}
.duplicate-form p {
  margin: 0;
  padding: 0;
}

.submit-bar {
  position: sticky;
  bottom: 0;
  padding: 12px 16px;
  border: 1px solid var(--color-control-border);
  border-bottom: 0;
  border-radius: 16px 16px 0 0;
  background: var(--color-surface);
  box-shadow: 0 -4px 16px #12213b1f;
}
.submit-bar .submit-row {
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  overflow: visible;
}
.submit-bar .submit-row :is(input, a.deletelink) {
  box-sizing: border-box;
  height: 2.75rem;
  border-radius: 12px;
  font-weight: 700;
  text-transform: none;
  align-content: center;
}
#login-link {
  display: inline-block;
  margin-bottom: 12px;
}
[role='alert'] {
  margin: 0 0 8px;
  padding: 0;
  color: var(--color-danger);
  font-weight: 700;
  white-space: pre-line;
}
[role='alert']:empty {
  margin: 0;
}
[aria-busy='true'] [role='alert'] {
  color: inherit;
}
