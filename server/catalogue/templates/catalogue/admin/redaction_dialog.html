<dialog id="redaction-dialog" aria-labelledby="redaction-title" data-max-width="{{ max_width }}" data-max-height="{{ max_height }}" data-unsupported-format-message="{{ unsupported_format_message }}">
  <div class="redaction-viewport" tabindex="0" role="group" aria-label="The picture"><canvas></canvas></div>
  <div class="redaction-controls">
    <h2 id="redaction-title">Cover personal details</h2>
    <p id="redaction-caption"></p>
    <p>Drag a box over every name, address, date of birth, balance, account number, card number, NHS number, medicine, message, face and QR code.</p>
    <p>Nothing has left your computer yet. Only the covered picture is uploaded.</p>
    <button type="button" class="button" id="redaction-undo">Undo the last box</button>
    <button type="button" class="button default" id="redaction-confirm">Upload this picture</button>
    <button type="button" class="button" id="redaction-cancel">Cancel</button>
  </div>
</dialog>
