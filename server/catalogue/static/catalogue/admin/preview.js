import { computeImageCrop } from './image_crop.js';

const viewport = document.querySelector('.viewport');
const image = viewport.querySelector('img');
const imageSize = {
  width: Number(image.getAttribute('width')),
  height: Number(image.getAttribute('height')),
};
const highlight = JSON.parse(document.getElementById('highlight').textContent);

// The viewport's height depends on the window, and on how the instruction wraps once its font loads.
new ResizeObserver(([{ contentRect }]) => {
  const { width, y } = computeImageCrop(imageSize, highlight, contentRect);
  Object.assign(image.parentElement.style, { width: `${width}px`, top: `${y}px` });
}).observe(viewport);
