/* global document, navigator, setTimeout */

// The buttons stay hidden without JavaScript, and on plain HTTP, where the Clipboard API is missing.
for (const button of navigator.clipboard ? document.querySelectorAll('button') : []) {
  button.hidden = false;
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(button.value);
    button.textContent = 'Copied';
    setTimeout(() => (button.textContent = 'Copy'), 2000);
  });
}
