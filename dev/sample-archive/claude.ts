import { assistant, attachment, code, lines, reasoning, tool, user, type Script } from './script';

/** Most have no model, as in Claude's own export. */
export const claudeScripts: Script[] = [
  {
    title: 'Password rules in one regex',
    daysAgo: 1,
    messages: [
      user('How do I require a digit and a capital in one pattern?'),
      reasoning(
        'Two conditions that can come in any order. Spelling out both orders gets ugly, so zero-width assertions at the start are the clean answer.'
      ),
      assistant(
        'A positive lookahead checks what follows without consuming it, so **each rule starts from the same place**:',
        code('typescript', 'const strong =', '  /^(?=.*\\d)(?=.*[A-Z]).{12,}$/;'),
        lines('- The first lookahead asks for a digit.', '- The second asks for a capital.')
      ),
      user('And to forbid spaces?'),
      assistant(
        'Add a negative lookahead, `(?!.*\\s)`, at the start. It fails the match as soon as a space appears anywhere. I would allow spaces, though: a phrase of several words is both stronger and easier to remember.'
      ),
      user('Fair. How do I tell people which rule they missed?'),
      assistant(
        'Test the rules one by one, and show the message of the first that fails:',
        lines(
          '| Rule | Pattern |',
          '|---|---|',
          '| Add a digit | `\\d` |',
          '| Add a capital | `[A-Z]` |',
          '| Use 12 characters | `.{12,}` |'
        )
      ),
    ],
  },
  {
    title: 'Slow query on the orders table',
    model: 'claude-sonnet-4',
    daysAgo: 5,
    messages: [
      attachment(
        'plan.txt',
        code(
          '',
          'Limit (actual time=1840.2..1840.3 rows=20)',
          '  ->  Sort (Sort Key: created_at DESC)',
          '        ->  Seq Scan on orders',
          '              Filter: (customer_id = 8841)',
          '              Rows Removed by Filter: 6204117'
        )
      ),
      user('This takes two seconds in PostgreSQL. Which index do I need?'),
      assistant(
        'It reads six million rows to keep twenty. One index serves both the filter and the order:',
        code('sql', 'CREATE INDEX CONCURRENTLY', '  ON orders (customer_id, created_at DESC);'),
        "`CONCURRENTLY` keeps the table writable, but it can't run inside a transaction."
      ),
      user('Down to 0.4 ms. Thank you!'),
      assistant('If there is an older index on `customer_id` alone, you can drop it now.'),
    ],
  },
  {
    title: 'خطة لتعلّم البرمجة',
    daysAgo: 16,
    messages: [
      user('أريد أن أتعلّم البرمجة ولديّ ساعة واحدة يوميًا. من أين أبدأ؟'),
      assistant(
        'ابدأ بلغة **Python**، فهي سهلة القراءة ومصادرها كثيرة:',
        lines(
          '- الشهر الأول: المتغيرات والشروط والحلقات.',
          '- الشهر الثاني: الدوال والملفات.',
          '- الشهر الثالث: مشروع صغير تحتاج إليه فعلًا.'
        ),
        code('python', 'name = input("Name: ")', 'print(f"Hello, {name}")'),
        '> قليلٌ دائم خيرٌ من كثيرٍ منقطع.'
      ),
    ],
  },
  {
    title: 'Borrow checker and a loop',
    model: 'claude-sonnet-4',
    daysAgo: 27,
    messages: [
      user(
        'Rust says I cannot borrow `jobs` as mutable while I loop over it. I only want to remove the finished ones.'
      ),
      assistant(
        'Removing items would shift them under the iterator. `retain` does the whole job in one pass:',
        code(
          'rust',
          'fn prune(jobs: &mut Vec<Job>) {',
          '    jobs.retain(|job| !job.is_finished());',
          '}'
        )
      ),
    ],
  },
  {
    title: 'Break clause in my lease',
    daysAgo: 35,
    messages: [
      attachment(
        'lease.pdf',
        "14.2 Either party may end this tenancy by giving not less than two months' written notice, such notice not to expire before the end of the sixth month of the term."
      ),
      user('I moved in on 1 March. When is the earliest I can leave?'),
      assistant(
        '**31 August.** The clause limits when notice can *expire*, not when you can give it, so write by the end of June. Ask the agent to confirm the date in writing.'
      ),
    ],
  },
  {
    title: 'Un week-end à Zürich',
    daysAgo: 58,
    messages: [
      user('Deux jours à Zürich sans me ruiner : des idées ?'),
      assistant(
        '### Samedi',
        'Un café dans le Niederdorf, la vue depuis le Lindenhof, puis une promenade au bord du lac.',
        '### Dimanche',
        "Montez à pied à l'Uetliberg avec un pique-nique. L'eau des fontaines est potable partout en ville."
      ),
    ],
  },
  {
    title: 'Three-week plan for the kitchen refit',
    daysAgo: 62,
    messages: [
      user('Our builder keeps asking for a "three-week lookahead". What does he want from us?'),
      assistant(
        'It is a rolling list of the coming weeks and what must be ready for each, so that nobody arrives to find the tiles unordered. Yours might be:',
        lines(
          '- [x] Skip booked',
          '- [x] Sockets marked on the wall',
          '- [ ] Worktop template date agreed',
          '- [ ] Tiles and grout delivered'
        )
      ),
    ],
  },
  {
    title: 'Asking for a raise',
    daysAgo: 90,
    messages: [
      user(
        "I've been leading the team since spring without the title or the pay. How do I bring it up?"
      ),
      assistant(
        'Ask for a meeting about that alone, and lead with the facts:',
        "> Since April I have run planning and mentored two new people. I'd like my title and pay to match. What would it take to do that this quarter?",
        'Then stop talking. If the answer is "not now", leave with criteria and a date.'
      ),
    ],
  },
  {
    title: 'A countdown page for the book club',
    model: 'claude-opus-4',
    daysAgo: 104,
    messages: [
      user('Make a tiny page that shows how many days are left until next Thursday.'),
      tool(
        'countdown.html',
        code(
          'html',
          '<h1 id="days"></h1>',
          '<script>',
          '  const left = (11 - new Date().getDay()) % 7;',
          '  days.textContent = left ? left + " days to go" : "Tonight!";',
          '</script>'
        )
      ),
      assistant('Save it as `countdown.html` and open it in any browser. It needs no server.'),
    ],
  },
  {
    title: 'Eigenvectors, intuitively',
    daysAgo: 135,
    messages: [
      user('I can compute eigenvectors but I have no idea what they are.'),
      assistant(
        'A matrix turns most vectors. An eigenvector $v$ is one that it only stretches, by a factor $\\lambda$, so that $Av = \\lambda v$. For example:',
        '$$\\begin{pmatrix} 2 & 1 \\\\ 1 & 2 \\end{pmatrix} \\begin{pmatrix} 1 \\\\ 1 \\end{pmatrix} = 3 \\begin{pmatrix} 1 \\\\ 1 \\end{pmatrix}$$',
        'Picture pulling a sheet of rubber along its diagonal. Lines drawn along the pull keep their direction.'
      ),
    ],
  },
  {
    title: 'Kündigung im Fitnessstudio',
    daysAgo: 192,
    messages: [
      user('Schreib mir bitte eine kurze Kündigung für das Studio in der Hauptstraße.'),
      assistant(
        '> Hiermit kündige ich meine Mitgliedschaft fristgerecht zum nächstmöglichen Zeitpunkt. Bitte bestätigen Sie mir das Vertragsende schriftlich.',
        'Vergiss die Mitgliedsnummer nicht.'
      ),
    ],
  },
  {
    title: 'C++ or C# for a first game',
    daysAgo: 228,
    messages: [
      user('C++ or C# for a first 2D game? I know some Python.'),
      assistant(
        'C#, with Godot or Unity. You will spend your evenings on the game and not on memory bugs.',
        code(
          'csharp',
          'public override void _Process(double delta)',
          '{',
          '    Position += Vector2.Right * Speed * (float)delta;',
          '}'
        )
      ),
    ],
  },
  {
    title: 'Opening line for a short story',
    daysAgo: 290,
    messages: [
      user(
        'Is this too much? "The lighthouse had been dark for eleven long, lonely years when, suddenly, it blinked."'
      ),
      assistant(
        'The image is good, and the adjectives are standing in front of it. Try: *The lighthouse had been dark for eleven years when it blinked.* You can lose ~~suddenly~~ because the sentence is now sudden by itself.'
      ),
    ],
  },
];
