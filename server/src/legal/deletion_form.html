<section>
  <h2>{form_heading}</h2>
  <p>{form_instruction}</p>
  <div
    id="g_id_onload"
    data-client_id="{client_id}"
    data-callback="showConfirmation"
    data-auto_prompt="false"
  ></div>
  <div
    class="g_id_signin"
    data-shape="pill"
    data-text="continue_with"
    data-locale="{language}"
  ></div>
  <form method="post" hidden>
    <input type="hidden" name="idToken" />
    <label>
      {confirmation_label}
      <input required pattern="DELETE" autocapitalize="characters" autocomplete="off" />
    </label>
    <button>{submit_label}</button>
  </form>
</section>
