// Runs in the browser. It holds the chosen files and the member's choices, sends both with
// every step, and shows the view that the server answers with. The server keeps nothing between steps.

const SAVED = 201;
const TYPING_PAUSE_MS = 1200;

const main = document.querySelector('main');
const status = document.querySelector('.status');
const progress = status.querySelector('progress');
const progressLabel = status.querySelector('span');
const problem = status.querySelector('[role=alert]');
const words = status.dataset;
const startView = main.innerHTML;

let files = [];
let choices = {};
let latest = null;
let waiting = 0;

/** `path` is dotted, such as "files.0.currency". */
function choose(path, value) {
  const keys = path.split('.');
  const last = keys.pop();
  keys.reduce((parent, key) => (parent[key] ??= {}), choices)[last] = value;
}

function setStatus({ label = '', share = null, error = '' } = {}) {
  progressLabel.textContent = label;
  progress.hidden = !label;
  if (share === null) progress.removeAttribute('value');
  else progress.value = share;
  problem.textContent = error;
  problem.hidden = !error;
  status.hidden = !label && !error;
}

function show(html) {
  const focused = document.activeElement;
  const heading = main.querySelector('h1').textContent;
  const opened = [...main.querySelectorAll('details[open]')].map(
    ({ id }) => id,
  );
  const typed = focused?.type === 'text' ? focused.value : null;
  main.innerHTML = html;
  for (const id of opened)
    document.getElementById(id)?.setAttribute('open', '');
  const title = main.querySelector('h1');
  if (title.textContent !== heading) {
    window.scrollTo(0, 0);
    title.focus();
  } else if (focused?.name) {
    const [again] = document.getElementsByName(focused.name);
    if (again && typed !== null) again.value = typed;
    again?.focus({ preventScroll: true });
  }
}

function messageOf(request) {
  try {
    return JSON.parse(request.responseText).message;
  } catch {
    return words.unreachable;
  }
}

function send(action) {
  latest?.abort();
  const request = (latest = new XMLHttpRequest());
  const form = new FormData();
  form.append('choices', JSON.stringify(choices));
  for (const file of files) form.append('file', file);
  request.upload.onprogress = ({ loaded, total }) =>
    setStatus(
      loaded < total
        ? { label: words.sending, share: loaded / total }
        : { label: words.working },
    );
  request.onloadend = () => {
    if (request !== latest) return;
    main.inert = main.hidden = false;
    main.removeAttribute('aria-busy');
    if (request.status < 200 || request.status > SAVED) {
      setStatus({ error: messageOf(request) });
      return;
    }
    setStatus();
    show(request.responseText);
    if (request.status === SAVED && window.opener) window.close();
  };
  main.setAttribute('aria-busy', 'true');
  // A correction may overtake a preview, but nothing may overtake a save.
  main.inert = action !== 'preview';
  setStatus({ label: words.working });
  request.open('POST', `${location.pathname}/${action}`);
  request.send(form);
}

// Copied at once: a browser refuses to send a file whose timestamp has moved since it was chosen.
async function copyOf(file) {
  return new File([await file.arrayBuffer()], file.name);
}

async function takeFiles(chosen) {
  const size = chosen.reduce((sum, file) => sum + file.size, 0);
  if (size > Number(words.maxBytes)) {
    setStatus({ error: words.tooLarge });
  } else if (chosen.length > 0) {
    setStatus({ label: words.working });
    try {
      files = await Promise.all(chosen.map(copyOf));
    } catch {
      setStatus({ error: words.unreadable });
      return;
    }
    choices = {};
    send('preview');
  }
}

function valueOf(control) {
  if (control.type === 'checkbox') {
    return JSON.parse(control.checked ? control.value : control.dataset.off);
  }
  const isTyped = control.tagName === 'INPUT';
  return isTyped ? control.value : JSON.parse(control.value);
}

main.addEventListener('change', ({ target }) => {
  if (target.type === 'file') {
    takeFiles([...target.files]);
    // So that the same file can be chosen again after it is mended.
    target.value = '';
    return;
  }
  choose(target.name, valueOf(target));
  const { action } = target.dataset;
  if (!action) return;
  // A typed date changes with every digit, and a new view would take the caret away.
  clearTimeout(waiting);
  if (target.type === 'date')
    waiting = setTimeout(send, TYPING_PAUSE_MS, action);
  else send(action);
});

main.addEventListener('click', ({ target }) => {
  const button = target.closest('button');
  if (!button) return;
  clearTimeout(waiting);
  if (button.name) choose(button.name, valueOf(button));
  if (button.dataset.action !== 'restart') {
    send(button.dataset.action);
    return;
  }
  latest?.abort();
  files = [];
  choices = {};
  setStatus();
  show(startView);
});

document.addEventListener('dragover', (event) => event.preventDefault());
document.addEventListener('drop', (event) => {
  event.preventDefault();
  if (main.querySelector('[type=file]')) {
    takeFiles([...event.dataTransfer.files]);
  }
});

if (main.hidden) send('preview');
