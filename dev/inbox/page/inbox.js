const POLL_INTERVAL_MS = 1000;

function cloneTemplate(id) {
  return document.importNode(document.getElementById(id).content, true);
}

function createTextElement(tagName, textContent) {
  return Object.assign(document.createElement(tagName), { textContent });
}

function showEmail(frame, { subject, html }) {
  frame.title = subject;
  frame.srcdoc = html;
  frame.addEventListener('load', () => {
    frame.height = frame.contentDocument.documentElement.scrollHeight;
    for (const link of frame.contentDocument.links) {
      link.target = '_blank';
    }
  });
}

function bindWhatsAppButton(button, { pickupUrl, code }) {
  button.hidden = !pickupUrl && !code;
  button.addEventListener('click', () => (pickupUrl ? window.open(pickupUrl) : navigator.clipboard.writeText(code)));
}

function createMessageElement(message) {
  const article = cloneTemplate('message').firstElementChild;
  article.id = message.id;
  article.classList.add(message.channel);
  article.append(cloneTemplate(message.channel));
  article.querySelector('.badge').textContent = document.getElementById(message.channel).dataset.label;
  article.querySelector('time').textContent = new Date(message.receivedAt).toLocaleTimeString();
  for (const element of article.querySelectorAll('[data-field]')) {
    element.textContent = message[element.dataset.field];
  }
  if (message.channel === 'email') {
    showEmail(article.querySelector('iframe'), message);
  } else if (message.channel === 'whatsapp') {
    bindWhatsAppButton(article.querySelector('button'), message);
  }
  return article;
}

async function fetchItems(path) {
  const response = await fetch(path);
  return (await response.json()).items;
}

async function pollMessages() {
  const messages = await fetchItems('/messages').catch(() => null);
  const newMessages = (messages ?? []).filter(({ id }) => !document.getElementById(id));
  const list = document.getElementById('messages');
  list.prepend(...newMessages.map(createMessageElement));
  document.getElementById('empty').hidden = list.hasChildNodes();
  document.getElementById('offline').hidden = messages !== null;
  setTimeout(pollMessages, POLL_INTERVAL_MS);
}

for (const { contact, description } of await fetchItems('/logins')) {
  document.getElementById('logins').append(createTextElement('dt', contact), createTextElement('dd', description));
}
await pollMessages();
