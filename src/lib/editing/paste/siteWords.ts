/*
 * What chord sites write around a song, in the app's eight languages. A phrase is seldom sung, so
 * it counts anywhere in a line. A button's word may well be sung, so it must be the whole line.
 */

const PHRASES = [
  String.raw`https?://|www\.|\w\.(?:com|net|org)\b|►|»|\s>\s.+\s>\s|^#? ?A B C D E F G H I\b`,
  String.raw`\d[\d.,]*k? ?(?:views|comments|ratings|votes|contributors?|visitas|vistas|exibições|visualizações|aufrufe|vues|visualizzazioni)`,
  "all rights reserved|privacy policy|terms of (?:use|service)|we use cookies|cookie (?:policy|settings)",
  "ultimate.guitar|cifra ?club|lacuerda|chordwiki|u-?fret|chordtela",
  String.raw`added to favou?rites|add to (?:playlist|songbook|favou?rites)|last (?:edit|update)|^(?:difficulty|author|tabbed by|submitted by)\b`,
  "strumming pattern for|is this strumming|download pdf|official tab|check out the tab|welcome offer|create correction|report (?:bad tab|a problem|an error)|rate this (?:tab|song)",
  String.raw`by helping ug|(?:related|similar|other|more|top) (?:tabs|songs|chords|versions)|(?:sign|log) in to|upgrade to pro|more from\b`,
  "derechos reservados|política de privac|iniciar sesión|enviad[oa] por|otras versiones|canciones relacionadas|añadir a favoritos",
  "direitos reservados|termos de uso|quer tocar|enviar cifra|favoritar|simplificar cifra|^cifra:|auto ?rolagem|composição(?::| de)|informação está errada|colaboração e revisão|adicionar à lista|mais (?:acessadas|músicas)",
  "rechte vorbehalten|datenschutz|nutzungsbedingungen|ähnliche (?:songs|lieder)|zu favoriten",
  "droits réservés|mentions légales|de confidentialité|se connecter|ajouter aux favoris|partitions similaires",
  "diritti riservati|informativa (?:sulla )?privacy|aggiungi ai preferiti|altre canzoni|lascia un commento",
  "利用規約|プライバシー|お問い合わせ|運営会社|会員登録|お気に入り|自動スクロール|ランキング|許諾番号|関連(?:曲|動画)|簡単コード|動画プラス",
  "hak cipta dilindungi|kebijakan privasi|chord (?:terkait|lainnya)|baca juga|kunci gitar lainnya|tinggalkan komentar",
];

const BUTTONS = [
  String.raw`x|[-+−]\d?|[\d.,]+(?: min| bpm)?|[★☆& ]+`,
  "home|menu|save|search|tabs|shots|courses|articles|forums?|pro|\\+? ?publish tab|sign (?:up|in)|log ?in|register|edit|print|share|chords|guitar|ukulele|piano|strumming(?: pattern)?|font|simplify|auto.?scroll|transpose|comments?|advertisement|about(?: us)?|contact(?: us)?|help|privacy|skip to (?:main )?content",
  "inicio|buscar|entrar|registrarse|imprimir|compartir|acordes|publicidad|comentarios|contacto|artistas",
  "início|menu principal|salvar|página inicial|listas|aprenda|assine|cadastre-se|compartilhar|corrigir|baixar cifra|afinador|metrônomo|dicionário|exibir|publicidade|comentários",
  "startseite|suchen?|anmelden|registrieren|drucken|teilen|akkorde|transponieren|anzeige|werbung|kommentare|kontakt|impressum",
  "accueil|recherche(?:r)?|connexion|inscription|imprimer|partager|accords|transposer|publicité|commentaires",
  "cerca|accedi|registrati|stampa|condividi|accordi|trasponi|pubblicità|commenti|contatti",
  "ホーム|トップ|検索|ログイン|印刷|シェア|ツイート|移調|広告|コメント|ヘルプ",
  "beranda|cari|masuk|daftar(?: isi)?|cetak|bagikan|iklan|komentar|kontak",
];

export const SITE_PHRASE = new RegExp(PHRASES.join("|"), "i");
export const SITE_BUTTON = new RegExp(`^(?:${BUTTONS.join("|")})$`, "i");

/** Buttons that could as well be a song's last line, so that a site's footer never starts at one. */
export const OFTEN_SUNG = /^(?:home|help|search|save|share|cerca|cari|buscar)$/i;

/** Two characters that are neither digits, spaces nor punctuation. */
export const A_WORD = /[^\s\d!-@[-`{-~]{2}/;

/** What a site calls a chart in its heading, as in "Tin Roof Chords" or "Kunci Gitar Tin Roof". */
export const CHART_WORD =
  "(?:guitar |ukulele )?(?:chords?|tabs?)(?: (?:and|&) lyrics)?|cifra|acordes|akkorde|accords|accordi|kunci gitar|chord gitar|ギターコード譜?|コード譜";

/** A setting that a site puts above the song, with its value on the same line or the next. */
export const SETTING_NAME = "Key|Capo|Tuning|Tom|Tono|Tonart|Tonalité|Tonalità|Afinação|Afinación";
