document.querySelector('dialog')?.showModal();
