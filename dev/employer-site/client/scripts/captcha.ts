window.addEventListener('message', event => {
  if (event.origin === location.origin && event.data === 'captcha-passed') {
    document.querySelector<HTMLInputElement>('[name=captcha_token]')!.value =
      'passed';
  }
});
