<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Selin Aydın</title>
    <style>
      @page {
        size: A4;
        margin: 20mm;
      }
      body {
        margin: 0;
        font:
          10pt/1.45 'Liberation Sans',
          Arial,
          sans-serif;
        color: #1f2328;
      }
      h1 {
        margin: 0;
        font-size: 26pt;
      }
      h2 {
        margin: 20pt 0 6pt;
        font-size: 10pt;
        letter-spacing: 0.16em;
        text-transform: uppercase;
        color: #0e6f7a;
      }
      h3 {
        margin: 10pt 0 0;
        font-size: 11pt;
      }
      p,
      ul {
        margin: 2pt 0;
      }
      ul {
        padding-left: 12pt;
      }
      a {
        color: inherit;
      }
      .columns {
        display: grid;
        grid-template-columns: 48mm 1fr;
        gap: 10mm;
      }
      .row {
        display: flex;
        justify-content: space-between;
        color: #57606a;
      }
    </style>
  </head>
  <body>
    <h1>Selin Aydın</h1>
    <p>Senior Product Designer</p>
    <div class="columns">
      <aside>
        <h2>Contact</h2>
        <p>selin.aydin@example.com</p>
        <p>+90 555 000 00 34</p>
        <p>İstanbul, Türkiye</p>
        <p><a href="https://www.linkedin.com/in/example-selin">LinkedIn</a></p>
        <h2>Skills</h2>
        <p>Figma</p>
        <p>Prototyping</p>
        <p>User research</p>
        <p>Design systems</p>
        <p>Accessibility</p>
        <h2>Languages</h2>
        <p>Turkish (native)</p>
        <p>English (fluent)</p>
      </aside>
      <main>
        <h2>Profile</h2>
        <p>
          Product designer with eight years in payments and retail. I turn research into simple
          flows and build the design systems that keep them consistent.
        </p>
        <h2>Work experience</h2>
        <h3>Senior Product Designer</h3>
        <p class="row"><span>Kuzey Pay, İstanbul</span><span>03/2022 – Present</span></p>
        <ul>
          <li>
            Redesigned onboarding for 1.2 million customers and raised completion from 61% to 78%.
          </li>
          <li>Built a design system of 90 components that four product teams share.</li>
          <li>Mentor three designers and run the weekly critique.</li>
        </ul>
        <h3>Product Designer</h3>
        <p class="row"><span>Harbour Market, Rotterdam</span><span>Sept. 2018 – Feb. 2022</span></p>
        <ul>
          <li>
            Designed the checkout of the iOS and Android apps, which halved abandoned baskets.
          </li>
          <li>Ran more than 40 usability studies in three countries.</li>
        </ul>
        <h3>Volunteer Tutor</h3>
        <p class="row"><span>Code Club</span></p>
        <ul>
          <li>Taught interface design to secondary school students.</li>
        </ul>
        <h2>Education</h2>
        <h3>BSc Industrial Design</h3>
        <p class="row"><span>Middle East Technical University</span><span>2014–18</span></p>
        <h2>Projects</h2>
        <h3><a href="https://durak.example.com">Durak</a></h3>
        <p>An open-source icon set for public transport apps.</p>
      </main>
    </div>
  </body>
</html>
