const picker = document.querySelector('.icon-picker');
const searchInput = picker.querySelector('input[type=search]');

function showSelectedIcon() {
  const selectedOption = picker.querySelector(':checked + .icon-option');
  picker.querySelector('summary').replaceChildren(selectedOption.cloneNode(true));
}

searchInput.addEventListener('input', () => {
  const query = searchInput.value.trim().toLowerCase();
  for (const label of picker.querySelectorAll('label')) {
    label.hidden = !label.textContent.toLowerCase().includes(query);
  }
});

searchInput.addEventListener('keydown', (event) => {
  // Enter would submit the guide form.
  if (event.key === 'Enter') {
    event.preventDefault();
  }
});

picker.addEventListener('change', showSelectedIcon);

showSelectedIcon();
