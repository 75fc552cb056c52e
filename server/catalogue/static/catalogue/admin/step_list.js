import { uploadImage } from './image_upload.js';
import { redactImage } from './redaction_dialog.js';

const stepList = document.getElementById('step-list');
const statusElement = document.getElementById('step-list-status');
const formCountInput = document.getElementById('id_steps-TOTAL_FORMS');
const maxStepCount = Number(document.getElementById('id_steps-MAX_NUM_FORMS').value);

function getField(step, name) {
  return step.querySelector(`[name$="-${name}"]`);
}

function getRemainingSteps() {
  return [...stepList.children].filter((step) => !getField(step, 'DELETE').checked);
}

/** Offers the later steps, and keeps the selected step even if it is now earlier or deleted. */
function updateBranchOptions(step, laterSteps) {
  const select = getField(step, 'branch_step_index');
  const selectedPosition = select.value;
  const options = [...stepList.children]
    .filter(
      (target) => laterSteps.includes(target) || target.dataset.formPosition === selectedPosition,
    )
    .map(
      (target) => new Option(target.querySelector('h3').textContent, target.dataset.formPosition),
    );
  select.replaceChildren(new Option('None', ''), ...options);
  select.value = selectedPosition;
}

function renumberSteps() {
  const remainingSteps = getRemainingSteps();
  [...stepList.children].forEach((step, position) => {
    const isDeleted = !remainingSteps.includes(step);
    getField(step, 'ORDER').value = position + 1;
    step.classList.toggle('is-deleted', isDeleted);
    step.querySelector('.step-index').textContent = isDeleted
      ? 'removed'
      : remainingSteps.indexOf(step) + 1;
  });
  remainingSteps.forEach((step, index) =>
    updateBranchOptions(step, remainingSteps.slice(index + 1)),
  );
}

/** Returns whether `addedCount` more steps are within the limit, and tells the editor if not. */
function checkStepLimit(addedCount) {
  const stepCount = getRemainingSteps().length + addedCount;
  const isWithinLimit = stepCount <= maxStepCount;
  statusElement.textContent = isWithinLimit
    ? ''
    : `Nothing was added. That would make ${stepCount} steps, and the limit is ${maxStepCount}.`;
  return isWithinLimit;
}

function addStep() {
  const templateHtml = document.getElementById('step-template').innerHTML;
  const formIndex = Number(formCountInput.value);
  stepList.insertAdjacentHTML('beforeend', templateHtml.replaceAll('__prefix__', formIndex));
  formCountInput.value = formIndex + 1;
  const step = stepList.lastElementChild;
  step.dataset.formPosition = formIndex + 1;
  // Django's admin initialises the step's autocomplete field on this event.
  step.dispatchEvent(new Event('formset:added', { bubbles: true }));
  renumberSteps();
  return step;
}

async function addStepsForFiles(files) {
  for (const [index, file] of files.entries()) {
    try {
      const image = await redactImage(file, `${file.name} (${index + 1} of ${files.length})`);
      if (!image) {
        return;
      }
      // Not awaited, so that the editor covers the next image during the upload.
      uploadImage(addStep().querySelector('.image-upload'), image);
    } catch (error) {
      statusElement.textContent += `${error.message}\n`;
    }
  }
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

document.getElementById('add-step').addEventListener('click', () => {
  if (checkStepLimit(1)) {
    addStep();
  }
});

document.getElementById('add-screenshots').addEventListener('change', async ({ target }) => {
  const files = [...target.files].sort((first, second) =>
    first.name.localeCompare(second.name, 'en', { numeric: true }),
  );
  target.value = '';
  if (checkStepLimit(files.length)) {
    await addStepsForFiles(files);
  }
});

stepList.addEventListener('click', ({ target }) => {
  if (target.dataset.move) {
    moveStep(target);
  }
});

stepList.addEventListener('change', renumberSteps);

stepList.addEventListener('imageuploaded', ({ target }) => {
  getField(target.closest('.step'), 'image_kind').value = 'screenshot';
});

// A form that failed validation is rendered in form-index order rather than the editor's order.
const sortedSteps = [...stepList.children].sort(
  (first, second) => getField(first, 'ORDER').value - getField(second, 'ORDER').value,
);
stepList.append(...sortedSteps);
renumberSteps();
