window.addEventListener('message', event => {
  if (event.origin === location.origin && event.data === 'captcha-passed') {
    document.querySelector<HTMLInputElement>('[name=captcha-response]')!.value =
      'passed';
  }
});
