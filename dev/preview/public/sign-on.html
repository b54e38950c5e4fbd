<!doctype html>
<!-- The preview's redirect address for single sign-on. stand-ins/auth-browser.ts reads the result from its URL. -->
<title>Signing in</title>
