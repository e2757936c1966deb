// Metro turns the stylesheet into styles. Jest lays nothing out, and needs none.
