/** Uploads `file`, then stores its name in `widget` and dispatches `imageuploaded` on it. */
export async function uploadImage(widget, file) {
  const statusElement = widget.querySelector('.upload-status');
  const body = new FormData();
  body.set('image', file);
  body.set('csrfmiddlewaretoken', widget.closest('form').elements.csrfmiddlewaretoken.value);

  statusElement.textContent = 'Uploading…';
  widget.ariaBusy = 'true';
  try {
    const response = await fetch(widget.dataset.uploadUrl, { method: 'POST', body });
    const result = await response.json();
    if (!response.ok) {
      statusElement.textContent = `${file.name} was refused. ${result.detail}`;
      return;
    }
    widget.querySelector('input[type=hidden]').value = result.name;
    Object.assign(widget.querySelector('img'), { src: result.url, hidden: false });
    statusElement.textContent = '';
    widget.dispatchEvent(new Event('imageuploaded', { bubbles: true }));
  } catch (error) {
    statusElement.textContent = `The upload failed. Check that you are still signed in. (${error})`;
  } finally {
    widget.ariaBusy = 'false';
  }
}

document.addEventListener('change', async ({ target }) => {
  const widget = target.closest('.image-upload');
  if (widget && target.files.length > 0) {
    await uploadImage(widget, target.files[0]);
    target.value = '';
  }
});

document.addEventListener('submit', (event) => {
  const statusElement = document.querySelector('.image-upload[aria-busy=true] .upload-status');
  if (statusElement) {
    event.preventDefault();
    statusElement.textContent = 'Still uploading. Save again when the picture appears.';
    statusElement.scrollIntoView({ block: 'center' });
  }
});
