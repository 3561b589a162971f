<script>
  // Google's sign-in library calls this with the ID token of the chosen account.
  function showConfirmation({ credential }) {
    const [form] = document.forms;
    form.elements.idToken.value = credential;
    form.hidden = false;
  }
</script>
<script src="https://accounts.google.com/gsi/client" async></script>
