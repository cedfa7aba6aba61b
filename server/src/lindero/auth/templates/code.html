<!doctype html>
<!-- Mail clients need tables and inline styles. -->
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light" />
    <title>{{ text.heading }}</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f5f2ec">
    <div style="display: none">{{ instruction }}</div>
    <table
      role="presentation"
      align="center"
      width="100%"
      cellpadding="0"
      cellspacing="0"
      style="
        max-width: 440px;
        font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
        color: #1a1a17;
      "
    >
      <tr>
        <td
          style="
            padding: 22px 28px;
            border-radius: 24px 24px 0 0;
            background: #15803d;
            color: #ffffff;
            font-size: 24px;
            font-weight: 800;
            letter-spacing: -0.5px;
          "
        >
          Lindero
        </td>
      </tr>
      <tr>
        <td
          style="
            padding: 28px;
            border: 1px solid #ebe3d3;
            border-top: 0;
            border-radius: 0 0 24px 24px;
            background: #ffffff;
          "
        >
          <h1 style="margin: 0 0 8px; font-size: 22px; line-height: 28px">{{ text.heading }}</h1>
          <p style="margin: 0; color: #6b6356; font-size: 15px; line-height: 22px">
            {{ instruction }}
          </p>
          <p
            style="
              margin: 24px 0;
              padding: 18px 0 18px 8px;
              border: 1px solid #cfe6d3;
              border-radius: 16px;
              background: #f4faf0;
              color: #166534;
              font:
                700 34px/40px Menlo,
                Consolas,
                monospace;
              letter-spacing: 8px;
              text-align: center;
            "
          >
            {{ code }}
          </p>
          <p style="margin: 0; color: #6b6356; font-size: 13px; line-height: 20px">
            {{ text.warning }}
          </p>
        </td>
      </tr>
      <tr>
        <td
          style="
            padding: 18px 28px 0;
            color: #736b5b;
            font-size: 12px;
            line-height: 18px;
            text-align: center;
          "
        >
          {{ text.footer }}
        </td>
      </tr>
    </table>
  </body>
</html>
