import { uploadImage } from './image_upload.js';

const stepList = document.getElementById('step-list');
const formCountInput = document.getElementById('id_steps-TOTAL_FORMS');

function getOrderInput(step) {
  return step.querySelector('[name$="-ORDER"]');
}

function renumberSteps() {
  let stepIndex = 0;
  [...stepList.children].forEach((step, position) => {
    const isDeleted = step.querySelector('[name$="-DELETE"]').checked;
    stepIndex += isDeleted ? 0 : 1;
    getOrderInput(step).value = position + 1;
    step.querySelector('.step-index').textContent = isDeleted ? 'removed' : stepIndex;
  });
}

function addStep() {
  const templateHtml = document.getElementById('step-template').innerHTML;
  const formIndex = Number(formCountInput.value);
  stepList.insertAdjacentHTML('beforeend', templateHtml.replaceAll('__prefix__', formIndex));
  formCountInput.value = formIndex + 1;
  renumberSteps();
  return stepList.lastElementChild;
}

function moveStep(moveButton) {
  const step = moveButton.closest('.step');
  if (moveButton.dataset.move === 'up') {
    step.previousElementSibling?.before(step);
  } else {
    step.nextElementSibling?.after(step);
  }
  renumberSteps();
  moveButton.focus();
}

document.getElementById('add-step').addEventListener('click', addStep);

document.getElementById('add-screenshots').addEventListener('change', ({ target }) => {
  const files = [...target.files].sort((first, second) =>
    first.name.localeCompare(second.name, 'en', { numeric: true }),
  );
  files.forEach((file) => uploadImage(addStep().querySelector('.image-upload'), file));
  target.value = '';
});

stepList.addEventListener('click', ({ target }) => {
  if (target.dataset.move) {
    moveStep(target);
  }
});

stepList.addEventListener('change', renumberSteps);

stepList.addEventListener('imageuploaded', ({ target }) => {
  target.closest('.step').querySelector('[name$="-image_kind"]').value = 'screenshot';
});

// A form that failed validation is rendered in form-index order rather than the editor's order.
const sortedSteps = [...stepList.children].sort(
  (first, second) => getOrderInput(first).value - getOrderInput(second).value,
);
stepList.append(...sortedSteps);
renumberSteps();
