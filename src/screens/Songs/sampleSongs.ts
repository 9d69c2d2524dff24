import type { Language } from "@/lib/model/settings";

/** One short song for each language, long enough to page and to scroll on a phone. */
export const SAMPLE_SONGS: Record<Language, string> = {
  en: `{title: Load the Van}
{key: G}
{duration: 1:10}

[Verse 1]
[G]Two guitars, a [D/F#]borrowed drum
[Em]Forty miles of [C]rain
[G]Half the town has [D/F#]said they'll come
[Am7]We'll believe a[D]gain

[Chorus]
[C]Load the van, [G]mind the door
[D]Leave a light on [Em]low
[C]Count us in, [G/B]one to four
[Am7]Here [D]we [G]go

[Verse 2]
[G]Cables coiled and [D/F#]chairs put back
[Em]Supper from a [C]tin
[G]Moon above the [D/F#]luggage rack
[Am7]Humming, wheel and [D]wind

[Chorus]
`,
  es: `{title: La furgoneta azul}
{key: Am}
{duration: 1:10}

[Estrofa 1]
[Am]Dos guitarras [G]y un cajón
[F]Carretera y [E7]sal
[Am]Nos espera en [G]el rincón
[F]La plaza del [E7]olivar

[Coro]
[C]Súbete a la [G]furgoneta
[Dm]Que ya cae el [Am]sol
[F]Va una copla en [C]la maleta
[Dm]Y otra en [E7]el mo[Am]tor

[Estrofa 2]
[Am]Ya recogen [G]el telón
[F]Queda pan y [E7]miel
[Am]De regreso [G]la canción
[F]Se nos duerme en [E7]el papel

[Coro]
`,
  pt: `{title: Kombi na estrada}
{key: D}
{duration: 1:10}

[Verso 1]
[D]Dois violões e [A/C#]um pandeiro
[Bm7]Chuva no ca[G]pô
[D]Vai na frente o [A/C#]sanfoneiro
[Em7]Que nem almo[A7]çou

[Refrão]
[G]Sobe na Kombi, [D]fecha a porta
[A]Conta até [Bm7]três
[G]Se a estrada é [D/F#]meio torta
[Em7]Canta [A7]outra [D]vez

[Verso 2]
[D]Cabo enrolado, [A/C#]luz apagada
[Bm7]Resta um ca[G]fé
[D]Lua de carona [A/C#]na madrugada
[Em7]Marca o tempo com o [A7]pé

[Refrão]
`,
  de: `{title: Alles in den Bus}
{key: C}
{duration: 1:10}

[Strophe 1]
[C]Zwei Gitarren, [G]ein Stativ
[Am]Regen bis nach [F]Kiel
[C]Und der Bass liegt [G]wieder schief
[Dm7]Fehlt ja nicht mehr [G]viel

[Refrain]
[F]Alles in den [C]Bus hinein
[G]Einer hält die [Am]Tür
[F]Heute soll es [C/E]lauter sein
[Dm7]Eins, zwei, [G]drei und [C]vier

[Strophe 2]
[C]Kabel rollen, [G]Stühle hoch
[Am]Suppe aus dem [F]Glas
[C]Auf der Rückbank [G]summt es noch
[Dm7]Und der Mond gibt [G]Gas

[Refrain]
`,
  fr: `{title: Le vieux fourgon}
{key: G}
{duration: 1:10}

[Couplet 1]
[G]Deux guitares, un [D/F#]tabouret
[Em]La pluie sur le [C]toit
[G]On nous attend au [D/F#]cabaret
[Am7]Ils seront bien [D]trois

[Refrain]
[C]Monte dans le [G]vieux fourgon
[D]Tiens bien le tam[Em]bour
[C]On accorde[G/B]ra le son
[Am7]Au pro[D]chain dé[G]tour

[Couplet 2]
[G]Les câbles sont [D/F#]enroulés
[Em]Il reste du [C]pain
[G]La lune vient [D/F#]nous doubler
[Am7]On rejoue de[D]main

[Refrain]
`,
  it: `{title: Il furgone giallo}
{key: D}
{duration: 1:10}

[Strofa 1]
[D]Due chitarre e [A/C#]un tamburo
[Bm]Piove sul sen[G]tiero
[D]C'è una sagra, [A/C#]è sicuro
[Em7]Dietro il mona[A]stero

[Ritornello]
[G]Sali sul fur[D]gone giallo
[A]Conta fino a [Bm]tre
[G]Manca solo [D/F#]un altro ballo
[Em7]Poi si [A]va al caf[D]fè

[Strofa 2]
[D]Cavi avvolti, [A/C#]luci spente
[Bm]Pane e peco[G]rino
[D]Sul sedile, [A/C#]lentamente
[Em7]Russa il mando[A]lino

[Ritornello]
`,
  ja: `{title: 機材車の朝}
{key: C}
{duration: 1:10}

[Aメロ]
[C]ギターふたつと[G]借りたドラム
[Am]ワイパー越しの[F]港町
[C]お客はたぶん[G]七人くらい
[Dm7]それでも弦を[G]張りかえる

[サビ]
[F]荷台を閉めて[C]さあ行こう
[G]坂の向こうの[Am]舞台まで
[F]四つ数えて[C/E]息を吸えば
[Dm7]いつもの[G]歌に[C]なる

[Bメロ]
[Am]ケーブル巻いて[Em]椅子を戻し
[F]冷めたおにぎり[C]分けあった
[Am]屋根の上には[Em]細い月
[Dm7]誰かがまだ[G]口ずさむ

[サビ]
`,
  id: `{title: Mobil Tua Kami}
{key: G}
{duration: 1:10}

[Bait 1]
[G]Dua gitar, [D/F#]satu gendang
[Em]Hujan di ja[C]lan
[G]Panggung kecil [D/F#]di seberang
[Am7]Sudah keliha[D]tan

[Reff]
[C]Ayo naik, [G]tutup pintu
[D]Hitung sampai [Em]tiga
[C]Mobil tua [G/B]ikut lagu
[Am7]Sampai [D]ujung [G]kota

[Bait 2]
[G]Kabel digulung, [D/F#]lampu padam
[Em]Sisa kopi [C]dingin
[G]Bulan menumpang [D/F#]diam-diam
[Am7]Bersiul dengan [D]angin

[Reff]
`,
};
