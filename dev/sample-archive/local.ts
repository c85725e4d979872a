import { assistant, code, lines, reasoning, system, user, type Script } from './script';

export const localScripts: Script[] = [
  {
    title: 'LR(1) versus LALR',
    model: 'qwen3-32b',
    daysAgo: 33,
    messages: [
      system('You are a patient computer science tutor. Keep answers short.'),
      user('What does LALR give up compared with LR(1)?'),
      reasoning(
        'The difference is the merging of states with the same core. It can add reduce/reduce conflicts, but never shift/reduce ones.'
      ),
      assistant(
        'LALR merges states that differ only in their lookahead sets, which keeps the table small. The price is that a few grammars gain reduce/reduce conflicts.'
      ),
    ],
  },
  {
    title: 'Nightly backup of the photo library',
    model: 'qwen3-32b',
    daysAgo: 4,
    messages: [
      user('I want dated snapshots of ~/Pictures on my NAS without copying everything each night.'),
      assistant(
        'Hard-link unchanged files to the previous snapshot:',
        code(
          'bash',
          '#!/bin/sh',
          'set -eu',
          'today="/mnt/nas/photos/$(date +%F)"',
          'rsync -a --link-dest=/mnt/nas/photos/latest "$HOME/Pictures/" "$today"',
          'ln -sfn "$today" /mnt/nas/photos/latest'
        ),
        'Each folder looks complete, and `rm -rf` on an old one leaves the others whole.'
      ),
    ],
  },
  {
    title: 'Notes from the allotment meeting',
    model: 'llama-3.3-70b',
    daysAgo: 14,
    messages: [
      user(
        lines(
          'Turn these into actions:',
          'water butt leaking again',
          'seed order closes on the 20th',
          'gate code - change it'
        )
      ),
      assistant(
        lines(
          '- [ ] Reseal or replace the water butt',
          '- [ ] Send the seed order before the 20th',
          '- [ ] Change the gate code and tell the members'
        )
      ),
    ],
  },
  {
    title: 'Приветствие для нового коллеги',
    model: 'gemma-3-27b',
    daysAgo: 48,
    messages: [
      user('Напиши короткое приветствие новому коллеге в общий чат.'),
      assistant(
        'Привет и добро пожаловать в команду! Задавай любые вопросы, а в четверг приходи с нами обедать.'
      ),
    ],
  },
  {
    title: 'Limit goroutines in a crawler',
    model: 'qwen3-32b',
    daysAgo: 76,
    messages: [
      user('How do I keep at most eight downloads going in Go?'),
      assistant(
        code(
          'go',
          'group, ctx := errgroup.WithContext(ctx)',
          'group.SetLimit(8)',
          'for _, url := range urls {',
          '\tgroup.Go(func() error { return download(ctx, url) })',
          '}',
          'return group.Wait()'
        ),
        'The first error cancels `ctx`, which stops the rest.'
      ),
    ],
  },
  {
    title: '회의 일정 변경 메일',
    model: 'gemma-3-27b',
    daysAgo: 119,
    messages: [
      user('회의를 목요일로 옮기자는 정중한 메일을 써 줘.'),
      assistant(
        '안녕하세요. 부득이한 사정으로 이번 회의를 목요일 오후로 변경하고자 합니다. 가능하신 시간을 알려 주시면 감사하겠습니다.'
      ),
    ],
  },
  {
    title: 'Hall light on at sunset',
    model: 'mistral-small-3',
    daysAgo: 143,
    messages: [
      user('Home Assistant: turn on the hall light half an hour before sunset.'),
      assistant(
        code(
          'yaml',
          'triggers:',
          '  - trigger: sun',
          '    event: sunset',
          '    offset: "-00:30:00"',
          'actions:',
          '  - action: light.turn_on',
          '    target:',
          '      entity_id: light.hall'
        )
      ),
    ],
  },
  {
    title: 'Will a 70B model fit in 48 GB?',
    model: 'llama-3.3-70b',
    daysAgo: 207,
    messages: [
      user('Will a 70B model fit in 48 GB of memory?'),
      assistant(
        'At about 4.5 bits a weight it needs $70 \\times 4.5 / 8 \\approx 39$ GB, so it fits, with room for a modest context.'
      ),
    ],
  },
];
