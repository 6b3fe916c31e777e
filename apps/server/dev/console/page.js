/* global document, DOMParser, fetch, FormData, setInterval */

const REFRESH_INTERVAL_MS = 1500;

/** Replaces only the elements that changed, so that typed text and selections stay. */
async function refreshLiveElements() {
  const response = await fetch('/');
  const latestPage = new DOMParser().parseFromString(await response.text(), 'text/html');
  for (const element of document.querySelectorAll('[data-live]')) {
    const latestElement = latestPage.getElementById(element.id);
    if (!element.isEqualNode(latestElement)) {
      element.replaceWith(latestElement);
    }
  }
}

async function postForm(form, submitter) {
  const { amountNaira, ...body } = Object.fromEntries(new FormData(form, submitter));
  if (amountNaira) {
    body.amountKobo = Math.round(Number(amountNaira) * 100);
  }
  const response = await fetch(form.action, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error((await response.json()).message);
  }
}

document.addEventListener('submit', async (event) => {
  event.preventDefault();
  const output = document.querySelector('output');
  try {
    await postForm(event.target, event.submitter);
    output.value = `The server received the event at ${new Date().toLocaleTimeString()}.`;
    await refreshLiveElements();
  } catch (error) {
    output.value = `Failed: ${error.message}`;
  }
});

setInterval(refreshLiveElements, REFRESH_INTERVAL_MS);
