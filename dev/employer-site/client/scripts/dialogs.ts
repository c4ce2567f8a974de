/* eslint-disable no-alert -- Blocking dialogs are the fault that this page has. */
alert('Welcome to our new careers site!');
confirm('Would you like job alerts by email?');
prompt('Which team interests you most?');
window.addEventListener('beforeunload', event => event.preventDefault());
document.addEventListener('submit', event => {
  if (!confirm('Send your application now?')) {
    event.preventDefault();
  }
});
