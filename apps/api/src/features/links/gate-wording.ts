// What sites say in place of a page, in lower case. Each line holds alternatives of a pattern.

const anyOf = (lines: string) => lines.trim().replace(/\s*\n\s*/g, '|');
const wholly = (lines: string) => new RegExp(`^(?:${anyOf(lines)})$`);

/** No article is called this. */
const CERTAIN = wholly(`
  robot check|(?:human|bot|browser) verification|client challenge|ddos-guard|pardon our interruption
  (?:checking|verifying) (?:your|the|if the site) (?:browser|connection|device).*
  (?:verify(?:ing)?|confirm|making sure) (?:that )?you(?: are|'re) (?:a )?(?:human|not a (?:ro)?bot)
  wait (?:for verification|while .*)|access to this page has been denied|you are now in (?:line|the queue)
  you(?: are|'re) being redirected.*|\\S+ security checkpoint|before you continue to \\S+(?: \\S+)?
  cookies? (?:are |is )?(?:turned off|disabled|blocked|not enabled|required|absent|must be enabled)
  javascript (?:is )?(?:disabled|required|not available)|(?:\\S+ ){0,2}privacy gate|cookie ?wall
  cookies (?:sind )?deaktiviert|ihr browser wird (?:über|ge)prüft|bevor sie zu .* weitergehen
  (?:les )?cookies (?:sont )?désactivés|vérification (?:de votre|du) navigateur|avant d'accéder à \\S+
  (?:las |os )?cookies (?:están |estão )?(?:desac?tivad|deshabilitad)[ao]s
  (?:comprobando|verificando) (?:tu|su|o seu|seu|el) navegador|(?:i )?cookie (?:sono )?dis(?:attiv|abilit)ati
  cookies (?:zijn )?uitgeschakeld|voordat je verdergaat naar .*|prima di continuare su .*
  проверка (?:вашего )?браузера|(?:файлы )?cookies? отключены|подтвердите что вы не робот
  .{0,4}安全验证|人机验证|cookie ?が無効.*
`);

/** A song, a film or an essay may be called this too. */
const LIKELY = wholly(`
  are you (?:a )?(?:robot|bot|human)|(?:i am|i'm) not a robot|robot or human|(?:re|h)?captcha(?: check| challenge| page| verification)?
  security (?:check|verification|challenge)(?: required)?|verification(?: required)?|verifying|attention required|bot check
  access denied|request (?:blocked|rejected)|unusual (?:traffic|activity)(?: detected)?|too many requests
  (?:just a|one) (?:moment|second|sec)|one more step|wait|hang tight|loading|(?:virtual )?waiting room|queue(?:-it)?
  you(?: are|'re) in (?:line|a queue|the queue)|redirect(?:ing|ion)?|redirecting (?:you|to) .*|redirect notice|(?:page|object|document) moved
  before you continue|(?:cookie )?consent|we (?:value|respect|care about) your privacy|your privacy choices
  (?:this (?:web)?site uses|we use|accept|enable|allow) cookies|enable javascript.*|unsupported browser|browser not supported
  (?:sign|log)[ -]?in(?: to continue| required)?
  (?:sind sie|bist du) ein (?:roboter|mensch)|ich bin kein roboter|(?:nur )?einen (?:moment|augenblick)(?: geduld)?|warten
  sicherheits(?:über)?prüfung|sicherheitsabfrage|zugriff verweigert|warte(?:raum|schlange)|weiterleitung|sie werden weitergeleitet
  wird geladen|cookies aktivieren|aktivieren sie cookies|bevor sie fortfahren|anmelden
  êtes-vous (?:un )?(?:robot|humain)|je ne suis pas un robot|un (?:instant|moment)|patiente[rz]|vérification de sécurité
  accès refusé|(?:salle|file) d'attente|(?:redirection|chargement|vérification)(?: en cours)?|active[rz] les cookies|avant de continuer|connexion
  (?:eres|es usted) (?:un )?(?:robot|humano)|no soy un robot|(?:solo )?u[nm] momento|espere|(?:verificación|comprobación) de seguridad
  acceso denegado|sala de espera|redirigiendo|redirecc?ionando|cargando|antes de (?:continuar|ir a \\S+)|iniciar sesión
  você é (?:um )?(?:robô|humano)|não sou um robô|aguarde|verificação de segurança|acesso negado|carregando
  sei un (?:robot|umano)|non sono un robot|ci siamo quasi|attend(?:i|ere)|(?:controllo|verifica) di sicurezza|accesso negato
  sala d'attesa|reindirizzamento(?: in corso)?|caricamento|prima di continuare|accedi
  (?:ben je|bent u) een (?:robot|mens)|even geduld|een (?:moment|ogenblik)(?: geduld)?|toegang geweigerd|wachtrij|doorsturen|inloggen
  (?:czy )?jesteś (?:robotem|człowiekiem)|nie jestem robotem|cierpliwości|chwileczkę|czekać|odmowa dostępu|przekierowanie
  är du en robot|er du en robot|ett ögonblick|et ø[jy]eblikk?|vänta|vent|okamžik|bir dakika|bekleyin|robot musunuz|περιμένετε
  (?:вы|я|ви) (?:не )?робот|ой|один момент|подождите|(?:трохи )?зачекайте|проверка безопасности|доступ (?:запрещ[её]н|ограничен)
  перенаправление|переадресация|загрузка|капча|вход
  请稍[候等后]|請稍[候等]|安全驗證|验证码|訪問驗證|访问验证|正在跳转|(?:页面)?跳转中|加载中|[你您]是机器人吗
  (?:しばらく|少々)お待ちください|(?:私は)?ロボットではありません|(?:あなたは)?ロボットですか|リダイレクト中|読み込み中
  잠시만 기다(?:리십시오|려 ?주세요)|로봇이 아닙니다|보안 확인|لحظة|يرجى الانتظار|هل أنت روبوت|רק רגע
`);

const COURTESY = new RegExp(
  `(?<!\\p{L})(?:${anyOf(`
    please|sorry|oops|error|bitte|veuillez|s'il vous plaît|por favor|per favore|prego
    alstublieft|proszę|lütfen|пожалуйста
  `)})(?!\\p{L})`,
  'gu',
);

/** Said in the text of such a page, whatever its title. */
const DEMAND = new RegExp(
  anyOf(`
    (?:verify|verifying|confirm|prove|sure|know) (?:that )?you(?: are|'re) (?:a )?(?:human|not a (?:ro)?bot)|are you a robot
    checking (?:your browser|if the site connection)|unusual (?:traffic|activity) from your|characters you see
    please (?:enable|allow|turn on) cookies|enable (?:javascript and )?cookies to continue|cookies are (?:disabled|turned off)
    you(?: are|'re) (?:now )?in (?:line|a queue|the queue)|your (?:estimated wait|(?:place|position|number) in (?:line|the queue))
    complete the (?:security check|captcha)|your request is being verified|you (?:are being|will be) redirected
    (?:kein roboter|ein mensch) (?:sind|bist)|aktivieren sie cookies|sich in der warteschlange
    n'êtes pas un robot|que vous êtes (?:un )?humain|veuillez activer les cookies|êtes dans la file d'attente
    no (?:eres|es) un robot|que (?:eres|usted es) (?:un ser )?humano|não é um robô|que você é humano
    non (?:sei|essere) un robot|geen robot bent|nie jesteś robotem|что вы (?:не робот|человек)|вы, а не робот
    完成.{0,4}验证|[您你]是真人|不是机器人|ロボットではない|人間であることを確認|로봇이 아님|사람인지 확인
  `),
);

const SITE_NAME_WORDS = 4;

const fold = (text: string) => text.normalize('NFKC').toLowerCase().replaceAll('’', "'");

export const couldBeSiteName = (text: string) => text.trim().split(' ').length <= SITE_NAME_WORDS;

export const makesDemand = (text: string) => DEMAND.test(fold(text));

function classifyPhrase(phrase: string) {
  const clauses = phrase
    .replace(COURTESY, '')
    .split(/[,!?¿¡、。]|\.(?!\w)/)
    .flatMap((clause) => clause.trim() || []);
  const says = (pattern: RegExp) => pattern.test(clauses.join(' '));
  if (says(CERTAIN)) return 'certain';
  const isKnown = (clause: string) => LIKELY.test(clause) || CERTAIN.test(clause);
  if (!says(LIKELY) && !(clauses.length > 0 && clauses.every(isKnown))) return undefined;
  return phrase.endsWith('...') ? 'certain' : 'likely';
}

/** Only a title that says nothing else counts, though a site's name may stand beside it. */
export function classifyTitle(title: string): 'certain' | 'likely' | undefined {
  const parts = fold(title).split(/ [-–—·•] | ?\| ?/);
  // "Shop: Robot check" is one. "Robot check: how it works" is about one.
  const likelihoods = parts.map((part) => classifyPhrase(part.replace(/^\S+ ?: /, '')));
  const saysMore = parts.some((part, index) => !likelihoods[index] && !couldBeSiteName(part));
  return saysMore ? undefined : likelihoods.find(Boolean);
}
