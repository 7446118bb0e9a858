document.getElementById('time-zone').value = Intl.DateTimeFormat().resolvedOptions().timeZone;

document.getElementById('show-password').addEventListener('change', (event) => {
  document.getElementById('password').type = event.target.checked ? 'text' : 'password';
});
